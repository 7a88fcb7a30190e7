import { z } from 'zod';
import { defineCallable } from '../platform/callable';

export const deleteAccountData = defineCallable(z.never(), async () => null);
