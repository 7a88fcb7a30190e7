export const GUIDANCE_DISCLAIMER =
  'Generated guidance may be incomplete or wrong. It is not absolution, therapy or a substitute for clergy.';

export const APP_DISCLAIMER =
  'Not emergency care, therapy, medical or legal advice, sacramental absolution, or a substitute for clergy.';
