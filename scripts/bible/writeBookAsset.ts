import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BookId } from '@/core/bible/books';

export function writeBookAsset(directoryName: string, bookId: BookId, content: object): void {
  const outputDirectory = path.join(__dirname, '../../assets/bible', directoryName);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, `${bookId}.json`), `${JSON.stringify(content)}\n`);
}
