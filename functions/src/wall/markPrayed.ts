import { z } from 'zod';
import { defineCallable } from '../platform/callable';

export const markPrayed = defineCallable(z.never(), async () => null);
