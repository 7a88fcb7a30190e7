import { useServices } from '@/context/services';
import { usePreference } from './usePreference';

const UNKNOWN_REGION_CODE = 'ZZ';

export function useRegionCode(): string {
  const { system } = useServices();
  const [regionOverride] = usePreference('regionOverride');
  return regionOverride ?? system.getRegionCode() ?? UNKNOWN_REGION_CODE;
}
