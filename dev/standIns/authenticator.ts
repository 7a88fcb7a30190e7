import type { Authenticator } from '@/services/lock/authenticator';

export const authenticator: Authenticator = {};
