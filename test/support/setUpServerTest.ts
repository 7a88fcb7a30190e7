import { deleteApp, getApps } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import './emulatorEnvironment';

// Each test file gets an empty project of its own, so files can run in parallel.
process.env.GCLOUD_PROJECT = `demo-test-${randomUUID().slice(0, 8)}`;

afterAll(() => Promise.all(getApps().map((app) => deleteApp(app))));
