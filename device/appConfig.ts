import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod/v3';
import type { AppInfo } from '@/services/system';

const appInfoSchema = z.object({ version: z.string(), contactEmail: z.string() });
const firebaseOptionsSchema = z.object({
  apiKey: z.string(),
  appId: z.string(),
  projectId: z.string(),
});

export function readAppInfo(): AppInfo {
  const config = Constants.expoConfig;
  return appInfoSchema.parse({
    version: config?.version,
    contactEmail: config?.extra?.contactEmail,
  });
}

export function readFirebaseOptions(): FirebaseOptions {
  return firebaseOptionsSchema.parse(Constants.expoConfig?.extra?.firebase);
}
