import type { FirebaseSettings } from '@/firebase/client';
import type { Billing } from './billing/billing';
import type { CrashReporter } from './crashReports/crashReporter';
import type { DatabaseDriver } from './database/driver';
import type { KeyStore } from './database/keyStore';
import type { Authenticator } from './lock/authenticator';
import type { ScreenPrivacy } from './lock/screenPrivacy';
import type { Reminders } from './reminders/reminders';
import type { SpeechRecognizer } from './speech/speechRecognizer';
import type { SpeechSynthesizer } from './speech/speechSynthesizer';
import type { AppInfo, KeyValueStore, NetworkMonitor, SystemServices } from './system';
import type { FileExchange } from './transfer/fileExchange';

/** Everything that touches the phone. An entry point builds it and passes it to App. */
export type Adapters = {
  appInfo: AppInfo;
  authenticator: Authenticator;
  /** Without it, the Paywall says that subscriptions are unavailable. */
  billing?: Billing;
  crashReporter: CrashReporter;
  databaseDriver: DatabaseDriver;
  fileExchange: FileExchange;
  firebase: FirebaseSettings;
  keyStore: KeyStore;
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  reminders: Reminders;
  screenPrivacy: ScreenPrivacy;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  system: SystemServices;
};
