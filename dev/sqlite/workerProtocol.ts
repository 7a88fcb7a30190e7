import type { DatabaseErrorCode } from '@/services/database/DatabaseError';
import type { WorkerOperations } from './worker';

export type WorkerRequest = { id: number; operation: keyof WorkerOperations; args: unknown[] };

export type WorkerResponse = { id: number; result?: unknown; errorCode?: DatabaseErrorCode };
