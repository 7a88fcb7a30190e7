export type WallRoutes = {
  SharePrayer: { entryId: string };
};

export const wallScreens = null;
