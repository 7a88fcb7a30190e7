export function useOwnPostSync(): void {}
