import fc from 'fast-check';
import { parseEntry } from './parseEntry';

const listTokens = (text) => parseEntry(text).flatMap(({ tokens }) => tokens);
const findVerb = (text) => listTokens(text).find(({ lemma }) => lemma === 'lie');

test.each([
  ['I lied to my wife.', 'writer'],
  ['My wife lied to me.', 'other'],
  ['Sam lied to me.', 'other'],
  ['Lied to my wife again.', 'unstated'],
  ['We lied about it.', 'both'],
  ['I found out my brother has been lying.', 'other'],
  ['She asked and I lied.', 'writer'],
  ['I rang my boss and lied.', 'writer'],
  ['I have a friend who lies.', 'other'],
])('the actor in "%s" is %s', (text, expected) => {
  expect(findVerb(text).actor).toBe(expected);
});

test.each([
  ['I didn’t lie.', true],
  ['I have never once lied.', true],
  ['I can’t stop lying.', false],
  ['I shouldn’t have lied.', false],
  ['I wish I hadn’t lied.', false],
  ['I didn’t mean to lie.', false],
  ['I didn’t steal but I lied.', false],
])('negation in "%s" is %s', (text, expected) => {
  expect(findVerb(text).isNegated).toBe(expected);
});

test('drops auxiliaries and fillers, and merges a mention into one token', () => {
  const lemmas = listTokens('My older sister has really been lying').map(({ lemma }) => lemma);
  expect(lemmas).toEqual(['sister', 'lie']);
});

test('gives the same tokens whatever the case, accents or apostrophes', () => {
  expect(listTokens('I DIDN’T TELL MY FIANCÉE')).toEqual(listTokens('i didnt tell my fiancee'));
});

test('never returns a sentence without tokens', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) =>
      parseEntry(text).every(({ tokens }) => tokens.length > 0)
    )
  );
});
