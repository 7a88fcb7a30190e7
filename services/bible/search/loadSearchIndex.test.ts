const VERSE_COUNT = 31098;

let loadSearchIndex;

beforeEach(async () => {
  jest.resetModules();
  ({ loadSearchIndex } = await import('./loadSearchIndex'));
});

function abortOnNextTimer() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  return controller.signal;
}

test('yields to the event loop, so that a timer can cancel the build', async () => {
  expect(await loadSearchIndex(abortOnNextTimer())).toBeNull();
});

test('completes the index after a cancelled build', async () => {
  await loadSearchIndex(abortOnNextTimer());
  expect((await loadSearchIndex()).verses.length).toBe(VERSE_COUNT);
});

test('indexes each verse once when calls overlap', async () => {
  const [index] = await Promise.all([loadSearchIndex(), loadSearchIndex()]);
  expect(index.verses.length).toBe(VERSE_COUNT);
});
