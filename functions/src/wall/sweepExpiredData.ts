import { z } from 'zod';
import { defineCallable } from '../platform/callable';

export const sweepExpiredData = defineCallable(z.never(), async () => null);
