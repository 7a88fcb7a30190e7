import fc from 'fast-check';
import { composeDraft, describeDraftOverflow } from './composeDraft';

const EXAMINATION = {
  pages: [
    {
      id: 'first',
      questions: [
        { id: 'lie', sentence: 'I lied.' },
        { id: 'boast', sentence: 'I boasted.' },
      ],
    },
    { id: 'second', questions: [{ id: 'envy', sentence: 'I envied.' }] },
  ],
};

const createAnswer = (questionIds, note = '') => ({ questionIds, note });

describe('composeDraft', () => {
  test('follows page and question order, not the order of answering', () => {
    const answers = { second: createAnswer(['envy']), first: createAnswer(['boast', 'lie']) };
    expect(composeDraft(EXAMINATION, answers)).toBe('I lied. I boasted.\n\nI envied.');
  });

  test('puts a note on its own line after the sentences', () => {
    const answers = { first: createAnswer(['lie'], ' To my sister ') };
    expect(composeDraft(EXAMINATION, answers)).toBe('I lied.\nTo my sister');
  });

  test('returns an empty string if every page is skipped', () => {
    expect(composeDraft(EXAMINATION, { first: createAnswer([], ' \n') })).toBe('');
  });

  test('ignores an unknown question id', () => {
    expect(composeDraft(EXAMINATION, { first: createAnswer(['unknown', 'lie']) })).toBe('I lied.');
  });

  test('contains any note in full', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (note) => {
        const answers = { second: createAnswer(['envy'], note) };
        expect(composeDraft(EXAMINATION, answers)).toContain(note.trim());
      })
    );
  });
});

describe('describeDraftOverflow', () => {
  test('accepts exactly 10,000 code points', () => {
    expect(describeDraftOverflow('', '🙏'.repeat(10_000))).toBeNull();
  });

  test('reports 10,001 characters', () => {
    expect(describeDraftOverflow('', 'a'.repeat(10_001))).toMatch(/^This comes to 10,001 /);
  });

  test('counts the existing draft and the separator', () => {
    expect(describeDraftOverflow('a'.repeat(9_995), 'I lied.')).toMatch(/already begun.* 10,004 /);
  });

  test('ignores an over-long existing draft if nothing is added', () => {
    expect(describeDraftOverflow('a'.repeat(10_001), '')).toBeNull();
  });
});
