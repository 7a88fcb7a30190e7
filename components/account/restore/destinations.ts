/** What Restore says in each of the places that offer it. */
export const RESTORE_DESTINATIONS = {
  journal: {
    effect:
      'It is added to the journal on this phone. Nothing is duplicated, and your newer edits are kept. Anything you have deleted since the file was made comes back.',
    confirmLabel: 'Restore',
    confirmVariant: 'primary',
    nextStep: null,
  },
  newJournal: {
    effect: 'It is copied into the encrypted journal on this phone.',
    confirmLabel: 'Restore',
    confirmVariant: 'primary',
    nextStep:
      'Accept the welcome notice to open your journal. If you used the app lock, turn it on again in Settings.',
  },
  unreadableJournal: {
    effect:
      'The journal that cannot be opened is erased for good, and this file’s writing takes its place.',
    confirmLabel: 'Erase and restore',
    confirmVariant: 'danger',
    nextStep: 'If you used the app lock, turn it on again in Settings.',
  },
} as const;

export type RestoreDestination = keyof typeof RESTORE_DESTINATIONS;
