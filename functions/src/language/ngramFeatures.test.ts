import fc from 'fast-check';
import { createFeatureGroup, extractNgramFeatures } from './ngramFeatures';

test('word features are stemmed n-grams', () => {
  const features = extractNgramFeatures('Praying hands', { characterLengths: [] });
  expect([...features.keys()]).toEqual(['w:pray', 'w:hand', 'w:pray hand']);
});

test('character features mark word boundaries', () => {
  const features = extractNgramFeatures('hope', { maxWordCount: 0 });
  expect([...features.keys()]).toEqual(['c:_hop', 'c:hope', 'c:ope_']);
});

test('case, accents and contractions do not change the features', () => {
  expect(extractNgramFeatures('I DON’T like cafés')).toEqual(
    extractNgramFeatures('i do not like cafes')
  );
});

test('a feature group has unit L2 norm', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { minLength: 1 }), (names) => {
      expect(Math.hypot(...createFeatureGroup('w', names).values())).toBeCloseTo(1);
    })
  );
});
