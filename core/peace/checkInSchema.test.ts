import { checkInFormSchema, EMPTY_CHECK_IN_FORM, TOO_MANY_TAGS_MESSAGE } from './checkInSchema';

const FIVE_TAGS = ['Prayer', 'Family', 'Work', 'Sleep', 'Rest'];

const parseForm = (values) =>
  checkInFormSchema.safeParse({ ...EMPTY_CHECK_IN_FORM, mood: 3, ...values });
const getMessages = (values) => parseForm(values).error?.issues.map((issue) => issue.message);

test('a mood alone is valid', () => {
  expect(parseForm({}).data).toEqual({ mood: 3, calm: null, tags: [], note: null });
});

test('a missing mood is rejected', () => {
  expect(getMessages({ mood: null })).toEqual(['Choose a mood first.']);
});

test('newTag is appended to tags', () => {
  expect(parseForm({ tags: ['Work'], newTag: ' night  shift ' }).data.tags).toEqual([
    'Work',
    'night shift',
  ]);
});

test('a sixth tag is rejected', () => {
  expect(getMessages({ tags: FIVE_TAGS, newTag: 'Choir' })).toEqual([TOO_MANY_TAGS_MESSAGE]);
});

test('another spelling of a selected tag is not a sixth tag', () => {
  expect(parseForm({ tags: FIVE_TAGS, newTag: ' work ' }).data.tags).toEqual(FIVE_TAGS);
});

test('a tag of 31 characters is rejected', () => {
  expect(getMessages({ newTag: 'a'.repeat(31) })).toEqual([
    expect.stringContaining('A tag can hold 30'),
  ]);
});

test('a note of 500 code points is valid', () => {
  expect(parseForm({ note: '🙏'.repeat(500) }).success).toBe(true);
});

test('a note of 501 code points is rejected', () => {
  expect(getMessages({ note: '🙏'.repeat(501) })).toEqual([
    expect.stringContaining('this is 1 over'),
  ]);
});
