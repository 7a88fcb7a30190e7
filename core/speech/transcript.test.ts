import fc from 'fast-check';
import { applyResult, getTranscriptText } from './transcript';

const createFinal = (text) => ({ text, isFinal: true });
const createInterim = (text) => ({ text, isFinal: false });
const transcribe = (typedText, results) =>
  getTranscriptText(results.reduce(applyResult, { settled: typedText, interim: '' }));

test('words after a pause follow the words before it', () => {
  const results = [createFinal('I was angry'), createInterim('at'), createFinal(' at my son')];
  expect(transcribe('Lord,', results)).toBe('Lord, I was angry at my son');
});

test('a revised phrase replaces its earlier form', () => {
  expect(transcribe('', [createInterim('for give'), createInterim('forgive me')])).toBe(
    'forgive me'
  );
});

test('an empty final result keeps the interim phrase once', () => {
  expect(transcribe('', [createInterim('forgive me'), createFinal(''), createFinal('')])).toBe(
    'forgive me'
  );
});

test('a restart without a final result loses nothing', () => {
  expect(transcribe('', [createInterim('I was angry today'), createInterim('I')])).toBe(
    'I was angry today I'
  );
});

test('the typed text always stays at the start, unchanged', () => {
  const resultLists = fc.array(fc.record({ text: fc.string(), isFinal: fc.boolean() }));
  fc.assert(
    fc.property(fc.string(), resultLists, (typedText, results) => {
      expect(transcribe(typedText, results).startsWith(typedText)).toBe(true);
    })
  );
});
