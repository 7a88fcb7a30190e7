import { readFileSync } from 'node:fs';
import type { z } from 'zod/v3';

export function readJsonLines<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row, z.ZodTypeDef, unknown>
): Row[] {
  const lines = new TextDecoder().decode(readFileSync(filePath)).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [rowSchema.parse(JSON.parse(line))];
    } catch (cause) {
      throw new Error(`${filePath}, line ${index + 1}: not a valid row`, { cause });
    }
  });
}
