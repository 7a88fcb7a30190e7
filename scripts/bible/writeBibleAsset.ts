import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function writeBibleAsset(relativePath: string, content: object): void {
  const outputPath = path.join(__dirname, '../../assets/bible', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `${JSON.stringify(content)}\n`);
}
