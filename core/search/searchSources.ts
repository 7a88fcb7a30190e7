/** The texts of an entry that are searched. A source's index is part of its rowid in search_index. */
export const SEARCH_SOURCES = ['entry', 'note', 'step', 'reflection'] as const;

export type SearchSource = (typeof SEARCH_SOURCES)[number];
