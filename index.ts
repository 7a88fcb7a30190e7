import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { readFirebaseOptions } from './device/appConfig';
import { loadAuthPersistence } from './device/authPersistence';
import { createCrashReporter } from './device/crashReporter';
import { createDeviceAdapters } from './device/createDeviceAdapters';
import type { Adapters } from './services/adapters';

void preventAutoHideAsync();

const adapters: Adapters = {
  crashReporter: createCrashReporter(),
  ...createDeviceAdapters(),
  firebase: { options: readFirebaseOptions(), loadAuthPersistence },
};

registerRootComponent(() => createElement(App, { adapters }));
