import { useAppDispatch } from '@/redux/hooks';
import { openSupportSheet, type SupportSheetKind } from '@/redux/supportSlice';

export function useOpenSupportSheet(): (kind: SupportSheetKind) => void {
  const dispatch = useAppDispatch();
  return (kind) => void dispatch(openSupportSheet(kind));
}
