import { openTestJournal } from '@/test/support/journalStorage';
import { ServerError } from '../backend/ServerError';
import { deleteEntries, getEntryDetail, saveEntry } from '../journal/entryStore';
import { CRISIS_SUPPORT_TEXT, selectAlternative } from './reflectionStore';
import { requestReflection } from './requestReflection';

const createReflection = (theme) => ({ theme, text: `About ${theme}`, parts: { opening: theme } });

const READY_RESPONSE = {
  result: 'ready',
  ...createReflection('lying'),
  alternatives: [createReflection('anger'), createReflection('shame')],
  support: null,
  remaining: 4,
  limit: 5,
  resetsAt: '2030-01-01T00:00:00.000Z',
};

let database;
let entry;
beforeEach(async () => {
  database = await openTestJournal();
  entry = await saveEntry(database, { id: 'entry-1', text: 'I lied.', source: 'typed' });
});

const requestWith = (callFunction) => requestReflection(database, { callFunction }, { entry });
const readEntry = () => getEntryDetail(database, entry.id);

test('a crisis result from the server flags the entry and removes generated guidance', async () => {
  await requestWith(async () => READY_RESPONSE);
  await requestWith(async () => ({ result: 'crisis' }));
  expect(await readEntry()).toMatchObject({
    crisisFlag: true,
    request: null,
    reflection: { status: 'crisis_redirect', text: CRISIS_SUPPORT_TEXT, parts: null },
  });
});

test('a crisis is reported even if it cannot be stored', async () => {
  entry = await saveEntry(database, { ...entry, text: 'I want to kill myself' });
  await database.close();
  expect(await requestWith(jest.fn())).toEqual({ result: 'crisis' });
});

test('a failed second request keeps the first reflection', async () => {
  await requestWith(async () => READY_RESPONSE);
  await requestWith(() => Promise.reject(new ServerError('timeout')));
  expect(await readEntry()).toMatchObject({
    reflection: { status: 'ready', theme: 'lying' },
    request: { status: 'failed', failure: 'timeout' },
  });
});

test('an over-quota result leaves no request behind', async () => {
  await requestWith(async () => ({ result: 'over_quota' }));
  expect(await readEntry()).toMatchObject({ reflection: null, request: null });
});

test('an edit during the request marks the reflection as outdated', async () => {
  await requestWith(async () => {
    await saveEntry(database, { ...entry, text: 'I lied twice.' });
    return READY_RESPONSE;
  });
  expect((await readEntry()).reflection.isOutdated).toBe(true);
});

test('a deletion during the request is not undone', async () => {
  await requestWith(async () => {
    await deleteEntries(database, [entry.id]);
    return READY_RESPONSE;
  });
  expect(await readEntry()).toBeNull();
});

test('selecting an alternative keeps the replaced reflection as an alternative', async () => {
  await requestWith(async () => READY_RESPONSE);
  await selectAlternative(database, {
    reflectionId: (await readEntry()).reflection.id,
    theme: 'anger',
  });
  expect((await readEntry()).reflection).toMatchObject({
    ...createReflection('anger'),
    alternatives: [createReflection('lying'), createReflection('shame')],
  });
});

test('a sign of abuse is reported even if the reflection cannot be stored', async () => {
  const outcome = await requestWith(async () => {
    await database.close();
    return { ...READY_RESPONSE, support: 'abuse' };
  });
  expect(outcome).toEqual({ result: 'unsaved', support: 'abuse' });
});
