export function useIsPremium(): boolean {
  return false;
}
