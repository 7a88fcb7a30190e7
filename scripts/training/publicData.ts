import { createHash } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod/v3';
import { readJsonLines } from '../support/jsonLines';

const HELD_OUT_FRACTION = 0.35;

const publicRowSchema = z.object({
  text: z.string(),
  /** Every label except "safe" is a positive. */
  label: z.string(),
  source: z.string().default('unknown'),
  labelled: z.string().default('people'),
});

export type PublicRow = z.infer<typeof publicRowSchema>;

export function readPublicRows(
  dataDirectory: string,
  dataset: 'crisis' | 'harm' | 'identifying'
): PublicRow[] {
  return readJsonLines(path.join(dataDirectory, `${dataset}.jsonl`), publicRowSchema);
}

/** Splits by a hash of the text, so a row keeps its side when a file is reordered or extended. */
export function isHeldOut(text: string): boolean {
  return createHash('sha256').update(text).digest().readUInt32BE(0) / 2 ** 32 < HELD_OUT_FRACTION;
}

export function readTrainingRows(...source: Parameters<typeof readPublicRows>): PublicRow[] {
  return readPublicRows(...source).filter(({ text }) => !isHeldOut(text));
}
