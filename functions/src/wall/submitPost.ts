import { z } from 'zod';
import { defineCallable } from '../platform/callable';

export const submitPost = defineCallable(z.never(), async () => null);
