import dayjs, { type Dayjs } from 'dayjs';
import { toLocalDate } from '@/core/time/dates';
import { EMPTY_SECTIONS, serializeSnapshot } from '../support/journalSnapshot';

const ENTRIES = [
  { daysAgo: 1, source: 'voice', text: 'I told my manager the report was finished. It was not.' },
  { daysAgo: 4, source: 'typed', text: 'I keep measuring my life against my sister’s.' },
  { daysAgo: 11, source: 'typed', text: 'I have not prayed in weeks and I miss it.' },
] as const;

// Index 0 is yesterday. Null is a day without a check-in.
// prettier-ignore
const MOODS = [
  4, 5, 4, 4, 3, 4, 3, 3, 4, 4, null, 3, 3, 4, 3,
  2, 3, 3, null, null, 2, 1, 2, 2, 3, 2, 2, 3, 2,
];

function buildEntries(now: Dayjs) {
  return ENTRIES.map(({ daysAgo, ...entry }) => {
    const time = now
      .subtract(daysAgo, 'day')
      .hour(21)
      .minute(17 * daysAgo)
      .valueOf();
    return {
      ...entry,
      id: `sample-entry-${daysAgo}`,
      createdAt: time,
      updatedAt: time,
      localDate: toLocalDate(time),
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
      .minute(30)
      .valueOf();
    return {
      id: `sample-check-in-${index}`,
      at: time,
      updatedAt: time,
      localDate: toLocalDate(time),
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
  const json = serializeSnapshot({
    ...EMPTY_SECTIONS,
    exportedAt: now.valueOf(),
    confessions: buildEntries(now),
    checkIns: buildCheckIns(now, moods),
  });
  return {
    name: 'hyssop-export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(json),
  };
}
