// The search index applies these in SQL, so changing them requires a migration that reindexes.

/** Apostrophes and invisible characters. They neither split a word nor count as part of it. */
export const IGNORED_CHARACTERS =
  "'`\u2018\u2019\u201B\u02BC\u2032\u00B4\uFF07\u00AD\u200B\u200C\u200D\u2060\uFEFF";

/** For each replacement, the letters that SQLite's unicode61 tokenizer does not reduce to it. */
const LETTERS_BY_REPLACEMENT = {
  ae: 'æÆ',
  d: 'đĐ',
  i: 'ı',
  l: 'łŁ',
  o: 'øØ',
  oe: 'œŒ',
  ss: 'ß',
  α: 'άΆ',
  ε: 'έΈ',
  η: 'ήΉ',
  ι: 'ίΊϊΐ',
  ο: 'όΌ',
  σ: 'ς',
  υ: 'ύΎϋ',
  ω: 'ώΏ',
  е: 'ёЁ',
  и: 'йЙ',
};

export const LETTER_FOLDS = new Map(
  Object.entries(LETTERS_BY_REPLACEMENT).flatMap(([replacement, letters]) =>
    [...letters].map((letter) => [letter, replacement] as const)
  )
);
