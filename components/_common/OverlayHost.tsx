import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { RootSiblingParent } from 'react-native-root-siblings';
import { InertView } from './InertView';

/** The ids of the open sheets, in the order in which they opened. */
export const OpenSheetsContext = createContext<string[]>([]);
export const SetOpenSheetsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/**
 * Draws sheets and toasts above its children. They stay in the React view tree, unlike a native
 * modal, which would be drawn above the lock screen.
 */
export function OverlayHost({
  showsToasts = true,
  children,
}: PropsWithChildren<{ showsToasts?: boolean }>) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetsContext value={setOpenSheetIds}>
      <OpenSheetsContext value={openSheetIds}>
        <RootSiblingParent inactive={!showsToasts}>
          <PortalProvider>
            <InertView isInert={openSheetIds.length > 0} style={{ flex: 1 }}>
              {children}
            </InertView>
          </PortalProvider>
        </RootSiblingParent>
      </OpenSheetsContext>
    </SetOpenSheetsContext>
  );
}
