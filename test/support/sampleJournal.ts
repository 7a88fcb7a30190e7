export const SAMPLE_UID = 'sample-user';
export const SAMPLE_TIME = Date.parse('2026-03-02T21:14:00Z');

export const SAMPLE_PARTS = {
  opening: 'It took honesty to write this.',
  passage: 'A gentle answer turns away wrath.',
  reference: 'Proverbs 15:1',
  comment: 'Gentleness can be learned.',
  step: 'Say sorry before breakfast.',
  prayer: 'Lord, slow my tongue. Amen.',
};

export const createEntry = (fields = {}) => ({
  id: 'entry-1',
  createdAt: SAMPLE_TIME,
  updatedAt: SAMPLE_TIME,
  localDate: '2026-03-02',
  source: 'typed',
  crisisFlag: false,
  text: 'I shouted at José 🙏\nand said “never”, then "sorry" \\ {not really}.',
  laidDownAt: null,
  laidDownNote: null,
  ...fields,
});

export const createReflection = (fields = {}) => ({
  id: 'reflection-1',
  confessionId: 'entry-1',
  createdAt: SAMPLE_TIME,
  status: 'ready',
  failure: null,
  isOutdated: false,
  theme: 'anger',
  support: null,
  audioPath: null,
  text: Object.values(SAMPLE_PARTS).join(' '),
  parts: SAMPLE_PARTS,
  alternatives: [{ theme: 'parenting', text: 'Another reflection.', parts: SAMPLE_PARTS }],
  ...fields,
});

export const createDraft = (fields = {}) => ({
  id: 'new',
  updatedAt: SAMPLE_TIME + 10,
  source: 'typed',
  text: 'I have not yet said',
  ...fields,
});

export const createCheckIn = (fields = {}) => ({
  id: 'check-in-1',
  at: SAMPLE_TIME,
  localDate: '2026-03-02',
  updatedAt: SAMPLE_TIME,
  mood: 2,
  calm: 3,
  tags: ['Family', 'Sleep'],
  note: 'A long day.',
  ...fields,
});

/** Rows for every table, by section name. The files in test/fixtures/ hold exactly these. */
export const SAMPLE_JOURNAL = {
  account: [
    {
      id: 1,
      uid: SAMPLE_UID,
      createdAt: SAMPLE_TIME,
      isAnonymous: true,
      lockEnabled: true,
      lockDelaySec: 60,
      reminderTime: '21:00',
      regionCode: 'GB',
    },
  ],
  entitlement: [
    {
      id: 1,
      premium: true,
      productId: 'yearly',
      expiresAt: Date.parse('2099-01-01T00:00:00Z'),
      inTrial: false,
      lastVerifiedAt: SAMPLE_TIME,
    },
  ],
  confessions: [
    createEntry(),
    createEntry({ id: 'entry-2', source: 'voice', text: 'I envied my sister.\r\nAgain.' }),
    createEntry({
      id: 'entry-3',
      text: 'I kept the change.',
      laidDownAt: SAMPLE_TIME + 1,
      laidDownNote: 'Gave it back.',
    }),
  ],
  reflections: [createReflection()],
  drafts: [createDraft(), createDraft({ id: 'entry-2', text: 'I envied my sister, because' })],
  keptSteps: [
    {
      id: 'step-1',
      confessionId: 'entry-1',
      status: 'open',
      createdAt: SAMPLE_TIME,
      updatedAt: SAMPLE_TIME,
      text: SAMPLE_PARTS.step,
    },
  ],
  examinationAnswers: [
    {
      examinationId: 'examination-1',
      pageId: 'page-1',
      updatedAt: SAMPLE_TIME,
      questionIds: ['question-1'],
      note: 'Mostly at work.',
    },
  ],
  pastoralVisits: [{ id: 1, visitedAt: SAMPLE_TIME }],
  checkIns: [
    createCheckIn(),
    createCheckIn({ id: 'check-in-2', calm: null, tags: [], note: null }),
  ],
  verseNotes: [{ id: 'note-1', ref: '1 John 1:9', updatedAt: SAMPLE_TIME, text: 'Even this.' }],
  planProgress: [{ planId: 'plan-1', day: 1, doneAt: SAMPLE_TIME, localDate: '2026-03-02' }],
  posts: [
    {
      postId: 'post-1',
      confessionId: 'entry-1',
      authorUid: SAMPLE_UID,
      summary: 'Please pray for patience at home.',
      status: 'approved',
      rejectReason: null,
      prayedCount: 4,
      createdAt: SAMPLE_TIME,
      expiresAt: Date.parse('2026-04-01T21:14:00Z'),
    },
  ],
  prayerMarks: [{ postId: 'post-2', createdAt: SAMPLE_TIME }],
  postReports: [{ postId: 'post-3', reason: 'spam', createdAt: SAMPLE_TIME }],
  storedValues: [{ key: 'guidance.variant', json: '7' }],
};

/** What a restore of SAMPLE_JOURNAL by the same user gives. */
export const RESTORED_SAMPLE_JOURNAL = { ...SAMPLE_JOURNAL, account: [], entitlement: [] };
