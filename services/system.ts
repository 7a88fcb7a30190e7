export type NetworkMonitor = {
  isOnline(): boolean;
  /** Returns a function that removes the listener. */
  subscribe(listener: () => void): () => void;
};

/** Unencrypted storage: only for preferences and the public wall. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
};

export type SystemServices = {
  /** The ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegionCode(): string | null;
  /** Rejects if no app can open the URL. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playLightHaptic(): void;
  hideSplashScreen(): void;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
};

export type AppInfo = { version: string; contactEmail: string };
