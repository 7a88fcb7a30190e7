import { foldText } from '../text/foldText';

const DEFAULT_TAGS = [
  'Prayer',
  'Family',
  'Work',
  'Sleep',
  'Friends',
  'Church',
  'Health',
  'Rest',
  'Money',
  'Outdoors',
];

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Two spellings are the same tag if their keys are equal. A blank tag has an empty key. */
export function getTagKey(tag: string): string {
  return collapseWhitespace(foldText(tag));
}

export function findTag(tags: string[], tag: string): string | undefined {
  const key = getTagKey(tag);
  return tags.find((candidate) => getTagKey(candidate) === key);
}

export function removeTag(tags: string[], tag: string): string[] {
  return tags.filter((candidate) => getTagKey(candidate) !== getTagKey(tag));
}

/** Groups `items` by tag key, in order of first occurrence, and omits blank tags. */
export function groupByTag<Item>(items: Item[], getTag: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getTagKey(getTag(item));
    if (key === '') continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Removes blank and duplicate tags. The first spelling of each tag is kept. */
export function normalizeTags(tags: string[]): string[] {
  return groupByTag(tags, (tag) => tag).map(([firstSpelling]) => collapseWhitespace(firstSpelling));
}

/** Returns `usedTags` by descending frequency, followed by the unused default tags. */
export function rankTagSuggestions(usedTags: string[]): string[] {
  const rankedTags = groupByTag(usedTags, (tag) => tag)
    .sort((first, second) => second.length - first.length)
    .map(([firstSpelling]) => firstSpelling);
  return normalizeTags([...rankedTags, ...DEFAULT_TAGS]);
}
