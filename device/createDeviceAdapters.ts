import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '@/services/adapters';
import { readAppInfo } from './appConfig';
import { authenticator } from './authenticator';
import { databaseDriver } from './databaseDriver';
import { fileExchange } from './fileExchange';
import { keyStore } from './keyStore';
import { createNetworkMonitor } from './network';
import { reminders } from './reminders';
import { screenPrivacy } from './screenPrivacy';
import { speechRecognizer } from './speechRecognizer';
import { speechSynthesizer } from './speechSynthesizer';
import { system } from './system';

/** The phone's own adapters. The entry point adds those that reach a hosted service. */
export function createDeviceAdapters(): Omit<Adapters, 'billing' | 'crashReporter' | 'firebase'> {
  return {
    appInfo: readAppInfo(),
    authenticator,
    databaseDriver,
    fileExchange,
    keyStore,
    keyValueStore: AsyncStorage,
    network: createNetworkMonitor(),
    reminders,
    screenPrivacy,
    speechRecognizer,
    speechSynthesizer,
    system,
  };
}
