/** The root of every query key. A hook appends its own parameters. */
export const queryKeys = {
  account: ['account'],
  /** Everything derived from entries, so one invalidation refreshes every view of them. */
  journal: ['journal'],
  storedValues: ['storedValues'],
  wall: ['wall'],
  entitlement: ['entitlement'],
  offers: ['offers'],
  bible: ['bible'],
  verseNotes: ['verseNotes'],
  plans: ['plans'],
  checkIns: ['checkIns'],
  examinations: ['examinations'],
  themeContent: ['themeContent'],
  device: ['device'],
} as const;
