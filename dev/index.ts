import AsyncStorage from '@react-native-async-storage/async-storage';
import { readAppInfo } from '@/device/appConfig';
import './coveredScreens.css';
import { EMULATOR_ADDRESS, EMULATOR_OPTIONS } from './emulatorSettings';
import { registerDevApp } from './registerDevApp';
import { createBrowserDatabaseDriver } from './sqlite/browserDriver';
import { authenticator } from './standIns/authenticator';
import { billing } from './standIns/billing';
import { crashReporter } from './standIns/crashReporter';
import { fileExchange } from './standIns/fileExchange';
import { keyStore } from './standIns/keyStore';
import { network } from './standIns/network';
import { reminders } from './standIns/reminders';
import { screenPrivacy } from './standIns/screenPrivacy';
import { speechRecognizer } from './standIns/speechRecognizer';
import { speechSynthesizer } from './standIns/speechSynthesizer';
import { system } from './standIns/system';

// The entry point for a browser: a stand-in replaces each thing that a browser lacks.
registerDevApp({
  appInfo: readAppInfo(),
  authenticator,
  billing,
  crashReporter,
  databaseDriver: createBrowserDatabaseDriver(),
  fileExchange,
  firebase: {
    options: EMULATOR_OPTIONS,
    emulators: EMULATOR_ADDRESS,
    loadAuthPersistence: async () => (await import('firebase/auth')).browserLocalPersistence,
  },
  keyStore,
  keyValueStore: AsyncStorage,
  network,
  reminders,
  screenPrivacy,
  speechRecognizer,
  speechSynthesizer,
  system,
});
