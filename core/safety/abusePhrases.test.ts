import fc from 'fast-check';
import { findAbusePhraseKind, hasAbusePhrase } from './abusePhrases';

const ABUSE_TEXTS = [
  'My husband hits me.',
  'My wife punched me in the face and I said sorry.',
  'Last night my stepdad shoved me against the wall.',
  'He threatened to kill me.',
  "He said he'd kill me if I ever left him.",
  'She put her hands round my throat.',
  "I'm stuck in an emotionally abusive marriage.",
  'My carer spits on me.',
  "I'm so scared of my boyfriend.",
];

const ASSAULT_TEXTS = [
  'I was raped when I was twenty.',
  "I've been sexually assaulted.",
  'My uncle molested me.',
  'He forced himself on me after dinner.',
  'I got mugged by the canal.',
];

const UNRELATED_TEXTS = [
  'I hit my husband.',
  'My husband has never hit me.',
  'My wife beats me at chess.',
  'It hit me that she is gone.',
  'I keep beating myself up.',
  'I have abused alcohol for years.',
  'My friend was raped.',
  "My sister's husband hits her.",
  "I'm scared of my husband dying.",
  'I would leave if he hit me.',
  'I dreamt that he strangled me.',
  'My dad kicked me out.',
  'I was assaulted by doubts all through Lent.',
];

const disclosureArbitrary = fc.constantFrom(...ABUSE_TEXTS, ...ASSAULT_TEXTS);

describe('findAbusePhraseKind', () => {
  it.each(ABUSE_TEXTS)('returns "abuse" for: %s', (text) => {
    expect(findAbusePhraseKind(text)).toBe('abuse');
  });

  it.each(ASSAULT_TEXTS)('returns "assault" for: %s', (text) => {
    expect(findAbusePhraseKind(text)).toBe('assault');
  });

  it.each(UNRELATED_TEXTS)('returns null for: %s', (text) => {
    expect(findAbusePhraseKind(text)).toBeNull();
  });

  it('ignores a pronoun that may refer to a small child', () => {
    expect(findAbusePhraseKind('My toddler was overtired. She hit me in the face.')).toBeNull();
  });

  it('matches a named abuser when a small child is also mentioned', () => {
    expect(findAbusePhraseKind('The toddler was watching. My husband hit me.')).toBe('abuse');
  });
});

describe('hasAbusePhrase', () => {
  it('returns false for empty text', () => {
    expect(hasAbusePhrase('')).toBe(false);
  });

  it('ignores case and apostrophe style', () => {
    fc.assert(
      fc.property(disclosureArbitrary, fc.constantFrom("'", '’', '`'), (text, apostrophe) => {
        expect(hasAbusePhrase(text.toUpperCase().replaceAll("'", apostrophe))).toBe(true);
      })
    );
  });

  it('matches at any position in a long entry', () => {
    const filler = 'The bus was late and it rained all afternoon. ';
    fc.assert(
      fc.property(disclosureArbitrary, fc.nat(200), (text, index) => {
        const entry = `${filler.repeat(index)}${text} ${filler.repeat(200 - index)}`;
        expect(hasAbusePhrase(entry)).toBe(true);
      }),
      { numRuns: 30 }
    );
  });

  it('never matches violence that the writer commits', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('hit', 'slapped', 'choked', 'abused', 'raped', 'threatened to kill'),
        fc.constantFrom('her', 'him', 'my wife', 'my boyfriend', 'my mother'),
        (verb, object) => {
          expect(hasAbusePhrase(`I ${verb} ${object}.`)).toBe(false);
        }
      )
    );
  });
});
