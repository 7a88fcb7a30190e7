import { RootStack } from '../navigation/RootStack';
import { AboutScreen } from './AboutScreen';
import { DocumentScreen } from './DocumentScreen';

export type SettingsRoutes = {
  About: undefined;
  Credits: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export const settingsScreens = (
  <>
    <RootStack.Screen name='About' getComponent={() => AboutScreen} />
    <RootStack.Screen name='Credits' getComponent={() => DocumentScreen} />
    <RootStack.Screen name='Privacy' getComponent={() => DocumentScreen} />
    <RootStack.Screen name='Terms' getComponent={() => DocumentScreen} />
  </>
);
