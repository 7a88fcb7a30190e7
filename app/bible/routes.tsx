export type BibleRoutes = {
  /** `reference` is canonical: "Psalm 51" or "1 John 1:9". */
  Reader: { reference: string };
};

export const bibleScreens = null;
