import type { Circumstance } from '@/core/guidance/themeContent';
import type { ThemeId } from '@/core/guidance/themes';
import type { ParsedSentence } from './grammar/parseEntry';
import { readCircumstances } from './readCircumstances';
import { readPerson } from './readPerson';

export type Particulars = {
  /** A relation from relations.json, such as "your son". Never text copied from the entry. */
  person: string | null;
  circumstances: Circumstance[];
};

export function readParticulars(sentences: ParsedSentence[], theme: ThemeId): Particulars {
  return {
    person: readPerson(sentences, theme),
    circumstances: readCircumstances(sentences, theme),
  };
}
