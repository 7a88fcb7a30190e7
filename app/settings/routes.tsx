export type SettingsRoutes = {
  Terms: undefined;
  Privacy: undefined;
};

export const settingsScreens = null;
