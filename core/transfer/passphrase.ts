import { z } from 'zod/v3';
import { countCharacters } from '../text/count';
import { createTextSchema } from '../text/textSchema';

export const MIN_PASSPHRASE_LENGTH = 10;
const MAX_PASSPHRASE_LENGTH = 500;

/**
 * Removes the differences between keyboards, and keeps case and accents. These rules are part of
 * the backup format: any change would lock existing backups, so they are not shared with foldText.
 */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .replace(/[`\u00B4\u02BC\u2018-\u201B\u2032]/g, "'")
    .replace(/[\u00AD\u200B-\u200F\u2060\uFE0E\uFE0F\uFEFF]/g, '')
    .normalize('NFKC')
    .replace(/[\u00AB\u00BB\u201C-\u201F]/g, '"')
    .replace(/[-\u2010-\u2015\u2212]+/g, '-')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

const passphraseSchema = createTextSchema('A passphrase', MAX_PASSPHRASE_LENGTH);

export const newPassphraseFormSchema = z
  .object({
    passphrase: passphraseSchema.refine(
      (passphrase) => countCharacters(normalizePassphrase(passphrase)) >= MIN_PASSPHRASE_LENGTH,
      `Use at least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`
    ),
    confirmation: z.string(),
  })
  .refine(
    (form) => normalizePassphrase(form.passphrase) === normalizePassphrase(form.confirmation),
    { path: ['confirmation'], message: 'The two passphrases are not the same.' }
  );

export const existingPassphraseFormSchema = z.object({
  passphrase: passphraseSchema.refine(
    (passphrase) => normalizePassphrase(passphrase) !== '',
    'Type the passphrase that you chose for this backup.'
  ),
});
