export type PlanRoutes = {
  Plans: undefined;
};

export const planScreens = null;
