export type AccountRoutes = {
  ExportAndBackup: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = null;
