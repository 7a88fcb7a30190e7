import { build } from 'esbuild';
import { prepareFunctionsBuild } from './build/functionsBuild';
import { runScript } from './support/runScript';

runScript(async () => {
  await build(prepareFunctionsBuild('production'));
});
