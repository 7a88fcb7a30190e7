export const GUIDANCE_DISCLAIMER =
  'Generated guidance may be incomplete or wrong. It is not absolution, therapy or a substitute for clergy.';
