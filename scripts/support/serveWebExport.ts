import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv, { type Options } from 'sirv';
import { WEB_EXPORT_DIRECTORY } from './paths';

/** Serves `directory` on a free loopback port. */
export async function serveWebExport(
  directory = WEB_EXPORT_DIRECTORY,
  cacheOptions: Options = { etag: true }
) {
  const server = createServer(sirv(directory, cacheOptions)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
