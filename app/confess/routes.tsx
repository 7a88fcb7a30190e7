import { RootStack } from '../navigation/RootStack';
import { EditorScreen } from './EditorScreen';
import { EntryScreen } from './EntryScreen';

export type ConfessRoutes = {
  Editor: { entryId: string } | undefined;
  Entry: { entryId: string };
};

export const confessScreens = (
  <>
    <RootStack.Screen
      name='Editor'
      getComponent={() => EditorScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name='Entry' getComponent={() => EntryScreen} />
  </>
);
