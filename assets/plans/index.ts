import type { Plan } from '@/core/plans/plan';

import anger from './anger.json';
import anxiety from './anxiety.json';
import forgivingSomeone from './forgiving-someone.json';
import gratitude from './gratitude.json';
import grief from './grief.json';
import honesty from './honesty.json';
import meetingJesus from './meeting-jesus.json';
import penitentialPsalms from './penitential-psalms.json';
import rest from './rest.json';
import startingAgain from './starting-again.json';

/** In display order. */
export const PLANS: Plan[] = [
  penitentialPsalms,
  forgivingSomeone,
  startingAgain,
  anxiety,
  grief,
  anger,
  honesty,
  gratitude,
  rest,
  meetingJesus,
];
