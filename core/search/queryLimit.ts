import { countCharacters } from '../text/count';

export const MAX_SEARCH_LENGTH = 200;

export function isQueryTooLong(query: string): boolean {
  return countCharacters(query) > MAX_SEARCH_LENGTH;
}
