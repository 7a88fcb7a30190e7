import { z } from 'zod';
import { defineCallable } from '../platform/callable';

export const withdrawPost = defineCallable(z.never(), async () => null);
