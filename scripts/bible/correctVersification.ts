import type { VerseEntry } from './swordModule';

// The module's versification has these slots, but the translation has no such verse numbers.
const UNUSED_SLOTS = ['3John.1.15', 'Rev.12.18'];

// The module's versification ends Romans 14 at verse 23, so verses 24-26 are appended to it.
const DOXOLOGY_VERSE_STARTS = /(?=Now to him who is able|but now is revealed|to the only wise God)/;
const DOXOLOGY_PART_COUNT = 4;

// The module appends its glossary to the last verse.
const GLOSSARY = /<div [^>]*type="glossary".*$/;

function splitDoxology(entry: VerseEntry): VerseEntry[] {
  const parts = entry.markup.split(DOXOLOGY_VERSE_STARTS);
  if (parts.length !== DOXOLOGY_PART_COUNT) {
    throw new Error(`Rom.14.23 split into ${parts.length} parts, expected ${DOXOLOGY_PART_COUNT}`);
  }
  return parts.map((markup, index) => ({ ...entry, verse: entry.verse + index, markup }));
}

/** Maps one entry of the SWORD module to the verses that the translation prints. */
export function correctVersification(entry: VerseEntry): VerseEntry[] {
  const osisId = [entry.bookId, entry.chapter, entry.verse].join('.');
  if (UNUSED_SLOTS.includes(osisId)) return [];
  if (osisId === 'Rom.14.23') return splitDoxology(entry);
  if (osisId === 'Rev.22.21') return [{ ...entry, markup: entry.markup.replace(GLOSSARY, '') }];
  return [entry];
}
