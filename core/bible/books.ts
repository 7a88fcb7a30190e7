/** The 66 books in canonical order. `id` is the OSIS book abbreviation. */
export const BOOKS = [
  { id: 'Gen', name: 'Genesis', testament: 'old', chapterCount: 50 },
  { id: 'Exod', name: 'Exodus', testament: 'old', chapterCount: 40 },
  { id: 'Lev', name: 'Leviticus', testament: 'old', chapterCount: 27 },
  { id: 'Num', name: 'Numbers', testament: 'old', chapterCount: 36 },
  { id: 'Deut', name: 'Deuteronomy', testament: 'old', chapterCount: 34 },
  { id: 'Josh', name: 'Joshua', testament: 'old', chapterCount: 24 },
  { id: 'Judg', name: 'Judges', testament: 'old', chapterCount: 21 },
  { id: 'Ruth', name: 'Ruth', testament: 'old', chapterCount: 4 },
  { id: '1Sam', name: '1 Samuel', testament: 'old', chapterCount: 31 },
  { id: '2Sam', name: '2 Samuel', testament: 'old', chapterCount: 24 },
  { id: '1Kgs', name: '1 Kings', testament: 'old', chapterCount: 22 },
  { id: '2Kgs', name: '2 Kings', testament: 'old', chapterCount: 25 },
  { id: '1Chr', name: '1 Chronicles', testament: 'old', chapterCount: 29 },
  { id: '2Chr', name: '2 Chronicles', testament: 'old', chapterCount: 36 },
  { id: 'Ezra', name: 'Ezra', testament: 'old', chapterCount: 10 },
  { id: 'Neh', name: 'Nehemiah', testament: 'old', chapterCount: 13 },
  { id: 'Esth', name: 'Esther', testament: 'old', chapterCount: 10 },
  { id: 'Job', name: 'Job', testament: 'old', chapterCount: 42 },
  { id: 'Ps', name: 'Psalms', testament: 'old', chapterCount: 150 },
  { id: 'Prov', name: 'Proverbs', testament: 'old', chapterCount: 31 },
  { id: 'Eccl', name: 'Ecclesiastes', testament: 'old', chapterCount: 12 },
  { id: 'Song', name: 'Song of Solomon', testament: 'old', chapterCount: 8 },
  { id: 'Isa', name: 'Isaiah', testament: 'old', chapterCount: 66 },
  { id: 'Jer', name: 'Jeremiah', testament: 'old', chapterCount: 52 },
  { id: 'Lam', name: 'Lamentations', testament: 'old', chapterCount: 5 },
  { id: 'Ezek', name: 'Ezekiel', testament: 'old', chapterCount: 48 },
  { id: 'Dan', name: 'Daniel', testament: 'old', chapterCount: 12 },
  { id: 'Hos', name: 'Hosea', testament: 'old', chapterCount: 14 },
  { id: 'Joel', name: 'Joel', testament: 'old', chapterCount: 3 },
  { id: 'Amos', name: 'Amos', testament: 'old', chapterCount: 9 },
  { id: 'Obad', name: 'Obadiah', testament: 'old', chapterCount: 1 },
  { id: 'Jonah', name: 'Jonah', testament: 'old', chapterCount: 4 },
  { id: 'Mic', name: 'Micah', testament: 'old', chapterCount: 7 },
  { id: 'Nah', name: 'Nahum', testament: 'old', chapterCount: 3 },
  { id: 'Hab', name: 'Habakkuk', testament: 'old', chapterCount: 3 },
  { id: 'Zeph', name: 'Zephaniah', testament: 'old', chapterCount: 3 },
  { id: 'Hag', name: 'Haggai', testament: 'old', chapterCount: 2 },
  { id: 'Zech', name: 'Zechariah', testament: 'old', chapterCount: 14 },
  { id: 'Mal', name: 'Malachi', testament: 'old', chapterCount: 4 },
  { id: 'Matt', name: 'Matthew', testament: 'new', chapterCount: 28 },
  { id: 'Mark', name: 'Mark', testament: 'new', chapterCount: 16 },
  { id: 'Luke', name: 'Luke', testament: 'new', chapterCount: 24 },
  { id: 'John', name: 'John', testament: 'new', chapterCount: 21 },
  { id: 'Acts', name: 'Acts', testament: 'new', chapterCount: 28 },
  { id: 'Rom', name: 'Romans', testament: 'new', chapterCount: 16 },
  { id: '1Cor', name: '1 Corinthians', testament: 'new', chapterCount: 16 },
  { id: '2Cor', name: '2 Corinthians', testament: 'new', chapterCount: 13 },
  { id: 'Gal', name: 'Galatians', testament: 'new', chapterCount: 6 },
  { id: 'Eph', name: 'Ephesians', testament: 'new', chapterCount: 6 },
  { id: 'Phil', name: 'Philippians', testament: 'new', chapterCount: 4 },
  { id: 'Col', name: 'Colossians', testament: 'new', chapterCount: 4 },
  { id: '1Thess', name: '1 Thessalonians', testament: 'new', chapterCount: 5 },
  { id: '2Thess', name: '2 Thessalonians', testament: 'new', chapterCount: 3 },
  { id: '1Tim', name: '1 Timothy', testament: 'new', chapterCount: 6 },
  { id: '2Tim', name: '2 Timothy', testament: 'new', chapterCount: 4 },
  { id: 'Titus', name: 'Titus', testament: 'new', chapterCount: 3 },
  { id: 'Phlm', name: 'Philemon', testament: 'new', chapterCount: 1 },
  { id: 'Heb', name: 'Hebrews', testament: 'new', chapterCount: 13 },
  { id: 'Jas', name: 'James', testament: 'new', chapterCount: 5 },
  { id: '1Pet', name: '1 Peter', testament: 'new', chapterCount: 5 },
  { id: '2Pet', name: '2 Peter', testament: 'new', chapterCount: 3 },
  { id: '1John', name: '1 John', testament: 'new', chapterCount: 5 },
  { id: '2John', name: '2 John', testament: 'new', chapterCount: 1 },
  { id: '3John', name: '3 John', testament: 'new', chapterCount: 1 },
  { id: 'Jude', name: 'Jude', testament: 'new', chapterCount: 1 },
  { id: 'Rev', name: 'Revelation', testament: 'new', chapterCount: 22 },
] as const;

export type Book = (typeof BOOKS)[number];
export type BookId = Book['id'];
export type Testament = Book['testament'];

const BOOKS_BY_ID = new Map<string, Book>(BOOKS.map((book) => [book.id, book]));

export function isBookId(value: string): value is BookId {
  return BOOKS_BY_ID.has(value);
}

export function getBook(bookId: BookId): Book {
  const book = BOOKS_BY_ID.get(bookId);
  if (!book) throw new Error(`Unknown bookId "${bookId}"`);
  return book;
}
