import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet } from 'react-native';
import { RootSiblingParent } from 'react-native-root-siblings';
import { FocusScope } from './FocusScope';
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
        <PortalProvider>
          <FocusScope isCovered={openSheetIds.length > 0} style={{ flex: 1 }}>
            {children}
          </FocusScope>
        </PortalProvider>
        {/* Touches pass through a toast to the control below it. showToast announces its text. */}
        <InertView isInert style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
          <RootSiblingParent inactive={!showsToasts}>{null}</RootSiblingParent>
        </InertView>
      </OpenSheetsContext>
    </SetOpenSheetsContext>
  );
}
