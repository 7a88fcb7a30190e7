import fc from 'fast-check';
import { normalizeText } from '@/core/safety/normalizeText';
import { tagRoles } from './roles';

function listTaggedWords(sentence) {
  return tagRoles(normalizeText(sentence)).flatMap(({ actor, words }) =>
    words.map((taggedWord) => ({ ...taggedWord, actor }))
  );
}

function findVerb(sentence) {
  return listTaggedWords(sentence).find(({ word }) => word === 'hit');
}

describe('tagRoles', () => {
  it.each([
    ['My wife hit me.', 'partner'],
    ['I hit my wife.', 'writer'],
    ['He came home, swore and hit me.', 'pronoun'],
    ['I shouted at my husband and hit him.', 'writer'],
    ['I was late and Dave hit me.', 'unknown'],
    ['Last night my toddler hit me.', 'child'],
    ['Then it hit me.', 'abstraction'],
    ['Hit the wall again.', 'writer'],
  ])('finds the actor in: %s', (sentence, expectedActor) => {
    expect(findVerb(sentence).actor).toBe(expectedActor);
  });

  it.each([
    ['He hit me.', 'writer'],
    ['He hit my arm.', 'writerPossession'],
    ['He hit my sister.', 'other'],
    ['I hit myself.', 'reflexive'],
    ['He hit a deer and rang me.', 'none'],
  ])('finds the target in: %s', (sentence, expectedTarget) => {
    expect(findVerb(sentence).target).toBe(expectedTarget);
  });

  it('marks a verb after a negation', () => {
    expect(findVerb("He didn't hit me.").isNegated).toBe(true);
  });

  it('ends a negation at the clause boundary', () => {
    expect(findVerb('Believe it or not, he hit me.').isNegated).toBe(false);
  });

  it('tags every word once and in order', () => {
    fc.assert(
      fc.property(fc.oneof(fc.lorem({ mode: 'sentences' }), fc.string()), (text) => {
        const expectedWords = normalizeText(text).match(/[^\s,.]+/g) ?? [];
        expect(listTaggedWords(text).map(({ word }) => word)).toEqual(expectedWords);
      })
    );
  });
});
