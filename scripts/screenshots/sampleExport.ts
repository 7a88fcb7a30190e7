import dayjs, { type Dayjs } from 'dayjs';

const ENTRIES = [
  { daysAgo: 1, source: 'voice', text: 'I told my manager the report was finished. It was not.' },
  { daysAgo: 4, source: 'typed', text: 'I keep measuring my life against my sister’s.' },
  { daysAgo: 11, source: 'typed', text: 'I have not prayed in weeks and I miss it.' },
];

// Index 0 is yesterday. Null is a day without a check-in.
// prettier-ignore
const MOODS = [
  4, 5, 4, 4, 3, 4, 3, 3, 4, 4, null, 3, 3, 4, 3,
  2, 3, 3, null, null, 2, 1, 2, 2, 3, 2, 2, 3, 2,
];

const formatLocalDate = (time: Dayjs) => time.format('YYYY-MM-DD');

function buildEntries(now: Dayjs) {
  return ENTRIES.map(({ daysAgo, ...entry }) => {
    const time = now
      .subtract(daysAgo, 'day')
      .hour(21)
      .minute(17 * daysAgo);
    return {
      ...entry,
      id: `sample-entry-${daysAgo}`,
      createdAt: time,
      updatedAt: time,
      localDate: formatLocalDate(time),
      crisisFlag: false,
      laidDownAt: null,
      laidDownNote: null,
    };
  });
}

function buildCheckIns(now: Dayjs, moods: (number | null)[]) {
  return moods.flatMap((mood, index) => {
    if (mood === null) return [];
    const time = now
      .subtract(index + 1, 'day')
      .hour(20)
      .minute(30);
    return {
      id: `sample-check-in-${index}`,
      at: time,
      updatedAt: time,
      localDate: formatLocalDate(time),
      mood,
      calm: index % 2 === 0 ? mood : null,
      tags: mood >= 4 ? ['Prayer', 'Family'] : ['Work'],
      note: index === 0 ? 'A long walk after church, and an early night.' : null,
    };
  });
}

/** Returns an export file with 3 entries and a check-in for each of `moods`, from yesterday back. */
export function buildSampleExport(moods = MOODS) {
  const now = dayjs();
  const content = {
    format: 'hyssop-export',
    version: 1,
    exportedAt: now,
    postsState: 'current',
    confessions: buildEntries(now),
    checkIns: buildCheckIns(now, moods),
    account: [],
    entitlement: [],
    reflections: [],
    drafts: [],
    keptSteps: [],
    examinationAnswers: [],
    pastoralVisits: [],
    verseNotes: [],
    planProgress: [],
    posts: [],
    prayerMarks: [],
    postReports: [],
    storedValues: [],
  };
  return {
    name: 'hyssop-export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(content)),
  };
}
