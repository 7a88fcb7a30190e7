import { flushUpdates, launchApp, setUpProductionApp } from './support/productionApp';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { databaseDriver } from '@/device/databaseDriver';
import { keyStore } from '@/device/keyStore';
import { openJournal } from '@/services/database/openJournal';
import { insertSections } from '@/test/support/journalFiles';
import { createCheckIn, SAMPLE_JOURNAL, SAMPLE_TIME } from '@/test/support/sampleJournal';

// Browsers accept CSS and bare text that React Native rejects, so each screen is rendered here too.

const PREMIUM_JOURNAL = {
  ...SAMPLE_JOURNAL,
  account: [{ ...SAMPLE_JOURNAL.account[0], lockEnabled: false, reminderTime: null }],
  checkIns: Array.from({ length: 8 }, (_, index) =>
    createCheckIn({
      id: `check-in-${index}`,
      localDate: `2026-02-2${index}`,
      mood: (index % 5) + 1,
    })
  ),
};

const PARAMS_BY_ROUTE = {
  About: undefined,
  BibleBook: { bookId: 'John' },
  BibleSearch: undefined,
  BibleTopic: { topicId: 'anxiety' },
  CheckIn: { localDate: '2026-02-20', checkInId: 'check-in-0' },
  CheckInHistory: undefined,
  Closure: { outcome: 'laid_down' },
  Credits: undefined,
  DeleteAccount: undefined,
  Editor: { entryId: 'entry-1' },
  Entry: { entryId: 'entry-1' },
  Examination: { examinationId: 'beatitudes' },
  ExaminationList: undefined,
  ExportAndBackup: undefined,
  Insights: undefined,
  LaidDown: undefined,
  LayDown: { entryId: 'entry-1' },
  Paywall: undefined,
  Plan: { planId: 'anger' },
  PlanDay: { planId: 'anger', day: 1 },
  Plans: undefined,
  Privacy: undefined,
  Reader: { reference: 'Psalms 23' },
  SharePrayer: { entryId: 'entry-2' },
  Terms: undefined,
  VerseNote: { ref: '1 John 1:9', noteId: 'note-1' },
  VerseNotes: undefined,
  VisitList: { entryIds: ['entry-1'] },
  VisitPicker: undefined,
};

setUpProductionApp();
beforeEach(async () => {
  jest.setSystemTime(SAMPLE_TIME);
  const database = await openJournal({ databaseDriver, keyStore });
  await insertSections(database, PREMIUM_JOURNAL);
  await database.close();
  await launchApp();
});

test.each(Object.entries(PARAMS_BY_ROUTE))('the %s screen renders', async (routeName, params) => {
  act(() => navigationRef.navigate(routeName, params));
  await flushUpdates();
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(screen.queryByText(/could not be (read|opened|loaded)/)).toBeNull();
});

test.each(['Confess', 'Wall', 'Peace', 'Bible', 'Settings'])(
  'the %s tab renders',
  async (tabName) => {
    act(() => navigationRef.navigate('Tabs', { screen: tabName }));
    await flushUpdates();
    expect(navigationRef.getCurrentRoute().name).toBe(tabName);
  }
);
