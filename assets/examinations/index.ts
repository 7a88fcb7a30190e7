import type { Examination } from '@/core/examination/examination';

import beatitudes from './beatitudes.json';
import commandments from './commandments.json';
import day from './day.json';
import love from './love.json';

/** In display order. */
export const EXAMINATIONS: Examination[] = [day, commandments, beatitudes, love];
