import { RootStack } from '../navigation/RootStack';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportAndBackupScreen } from './ExportAndBackupScreen';

export type AccountRoutes = {
  ExportAndBackup: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = (
  <>
    <RootStack.Screen name='ExportAndBackup' getComponent={() => ExportAndBackupScreen} />
    <RootStack.Screen name='DeleteAccount' getComponent={() => DeleteAccountScreen} />
  </>
);
