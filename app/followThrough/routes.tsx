import type { ClosureOutcome } from '@/components/followThrough/ClosureMessage';
import type { SupportKind } from '@/core/guidance/contract';
import { RootStack } from '../navigation/RootStack';
import { ClosureScreen } from './ClosureScreen';
import { ExaminationListScreen } from './ExaminationListScreen';
import { ExaminationScreen } from './ExaminationScreen';
import { LaidDownScreen } from './LaidDownScreen';
import { LayDownScreen } from './LayDownScreen';
import { VisitListScreen } from './VisitListScreen';
import { VisitPickerScreen } from './VisitPickerScreen';

export type FollowThroughRoutes = {
  ExaminationList: undefined;
  Examination: { examinationId: string };
  LayDown: { entryId: string };
  LaidDown: undefined;
  VisitPicker: undefined;
  VisitList: { entryIds: string[] };
  Closure: { outcome: ClosureOutcome; support?: SupportKind | null };
};

export const followThroughScreens = (
  <>
    <RootStack.Screen name='ExaminationList' getComponent={() => ExaminationListScreen} />
    <RootStack.Screen name='Examination' getComponent={() => ExaminationScreen} />
    <RootStack.Screen name='LayDown' getComponent={() => LayDownScreen} />
    <RootStack.Screen name='LaidDown' getComponent={() => LaidDownScreen} />
    <RootStack.Screen name='VisitPicker' getComponent={() => VisitPickerScreen} />
    <RootStack.Screen name='VisitList' getComponent={() => VisitListScreen} />
    <RootStack.Screen
      name='Closure'
      getComponent={() => ClosureScreen}
      options={{ animation: 'fade' }}
    />
  </>
);
