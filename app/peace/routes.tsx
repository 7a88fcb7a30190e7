export type PeaceRoutes = {
  Insights: undefined;
};

export const peaceScreens = null;
