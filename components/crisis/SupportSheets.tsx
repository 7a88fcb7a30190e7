import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { closeSupportSheet } from '@/redux/supportSlice';
import { CrisisSheet } from './CrisisSheet';
import { HelpOfferSheet } from './HelpOfferSheet';

/** Shows the sheet that useOpenSupportSheet asked for. */
export function SupportSheets() {
  const dispatch = useAppDispatch();
  const openSheet = useAppSelector((state) => state.support.openSheet);
  const openSupportSheet = useOpenSupportSheet();
  const closeSheet = () => void dispatch(closeSupportSheet());

  if (openSheet === null) return null;
  if (openSheet === 'offer') {
    return <HelpOfferSheet onAccept={() => openSupportSheet('detected')} onClose={closeSheet} />;
  }
  return <CrisisSheet kind={openSheet} onClose={closeSheet} />;
}
