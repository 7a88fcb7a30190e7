export type FollowThroughRoutes = {
  LaidDown: undefined;
};

export const followThroughScreens = null;
