import fc from 'fast-check';
import { selectParts } from './selectParts';

const NO_PARTICULARS = { person: null, circumstances: [] };

const createRange = (length) => Array.from({ length }, (_, index) => index);

function createContent({ passageCount = 4, prayerCount = 3 } = {}) {
  return {
    openings: [
      { text: 'General 1' },
      { text: 'General 2' },
      { text: 'First about {person}' },
      { text: 'Second about {person}' },
      { text: 'Recurring', when: 'again' },
    ],
    passages: createRange(passageCount).map((index) => ({
      reference: `Psalm ${index + 1}:1`,
      comment: `Comment ${index + 1}`,
    })),
    steps: [{ text: 'Step 1' }, { text: 'Step 2' }, { text: 'Ring {person}', when: 'hidden' }],
    prayers: createRange(prayerCount).map((index) => `Prayer ${index + 1}`),
    wallLines: [],
  };
}

function listSelections(partName, particulars) {
  const selections = createRange(100).map(
    (variant) => selectParts(createContent(), particulars, variant)[partName]
  );
  return [...new Set(selections)].sort();
}

test('uses only general openings when there are no particulars', () => {
  expect(listSelections('opening', NO_PARTICULARS)).toEqual(['General 1', 'General 2']);
});

test('uses only the specific openings when there are several', () => {
  expect(listSelections('opening', { person: 'your son', circumstances: [] })).toEqual([
    'First about your son',
    'Second about your son',
  ]);
});

test('mixes a single specific opening with the general ones', () => {
  const particulars = { person: null, circumstances: ['again'] };
  const openings = createRange(3).map(
    (variant) => selectParts(createContent(), particulars, variant).opening
  );
  expect(openings).toEqual(['Recurring', 'Recurring', 'General 1']);
});

test('skips a part whose slot can be filled but whose condition does not hold', () => {
  expect(listSelections('step', { person: 'your son', circumstances: [] })).toEqual([
    'Step 1',
    'Step 2',
  ]);
});

test('changes the passage with every consecutive variant', () => {
  const getReference = (variant) => selectParts(createContent(), NO_PARTICULARS, variant).reference;
  fc.assert(
    fc.property(fc.nat(), (variant) => getReference(variant) !== getReference(variant + 1))
  );
});

test('repeats no pair of passage and prayer within 12 variants', () => {
  const sizes = fc.record({
    passageCount: fc.integer({ min: 4, max: 9 }),
    prayerCount: fc.integer({ min: 3, max: 9 }),
  });
  fc.assert(
    fc.property(sizes, fc.nat(), (size, firstVariant) => {
      const pairs = createRange(12)
        .map((offset) => selectParts(createContent(size), NO_PARTICULARS, firstVariant + offset))
        .map(({ reference, prayer }) => `${reference} ${prayer}`);
      return new Set(pairs).size === 12;
    })
  );
});

test('gives every combination before repeating one', () => {
  const combinationCount = 2 * 4 * 2 * 3;
  const combinations = createRange(combinationCount).map((variant) =>
    JSON.stringify(selectParts(createContent(), NO_PARTICULARS, variant))
  );
  expect(new Set(combinations).size).toBe(combinationCount);
});
