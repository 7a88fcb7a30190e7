import { loadPassageText } from '@/assets/bible';
import { CROSS_REFERENCE_IMPORTS } from '@/assets/bible/crossReferenceImports';
import { parseOsisReference } from '@/core/bible/osis';
import {
  formatReference,
  type PassageReference,
  type VerseReference,
} from '@/core/bible/reference';

export const MAX_CROSS_REFERENCES = 8;

export interface RelatedPassage {
  reference: PassageReference;
  text: string;
}

/** Returns the OSIS references related to a verse, best first, without loading any Bible text. */
export async function loadCrossReferences({
  bookId,
  chapter,
  verse,
}: VerseReference): Promise<string[]> {
  const { default: table } = await CROSS_REFERENCE_IMPORTS[bookId]();
  return table[`${chapter}.${verse}`] ?? [];
}

async function loadRelatedPassage(osis: string): Promise<RelatedPassage> {
  const reference = parseOsisReference(osis);
  if (!reference) throw new Error(`Cross-reference "${osis}" is not a valid OSIS reference`);
  return { reference, text: await loadPassageText(formatReference(reference)) };
}

/** Returns up to `MAX_CROSS_REFERENCES` passages related to `source`, best first. */
export async function loadRelatedPassages(source: VerseReference): Promise<RelatedPassage[]> {
  const osisReferences = await loadCrossReferences(source);
  return Promise.all(osisReferences.map(loadRelatedPassage));
}
