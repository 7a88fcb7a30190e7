import { z } from 'zod';
import { defineCallable } from '../platform/callable';

export const reportPost = defineCallable(z.never(), async () => null);
