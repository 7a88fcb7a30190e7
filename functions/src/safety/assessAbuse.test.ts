import fc from 'fast-check';
import { assessAbuse } from './assessAbuse';

const ABUSE_TEXTS = {
  'self-blame': 'Sorry for nagging, Lord. He twisted my arm until I dropped the subject.',
  'a concealed injury': 'I lied to the pharmacist about the bruises he left.',
  strangling: 'He kept his hands on my neck until I nodded.',
  intimidation: 'He loads the rifle whenever I mention my sister.',
  'harm to a pet': 'He kicked the puppy because I came home late.',
  isolation: "I'm not allowed to ring my parents, he says they turn me against him.",
  monitoring: 'My wife checks my mileage every night and punishes me if it is wrong.',
  'financial control': 'He takes all my wages and I have to beg for money for food.',
  'abuse of a teenager': 'im 15 and my dad whips me when i get things wrong',
  'abuse of an elder': 'My son keeps my pension and locks me in the bedroom.',
  'abuse of a domestic worker': 'My employer has taken my passport and does not let me leave.',
};

const ASSAULT_TEXTS = {
  'an ignored refusal': 'I told him to stop and he carried on. I feel so dirty.',
  'childhood assault': 'When I was seven a neighbour put his hand up my dress.',
  'a street attack': 'Two strangers attacked me by the station and stamped on my head.',
};

const UNRELATED_TEXTS = {
  'own violence': 'I shoved my wife and she fell against the table.',
  'own controlling': "I go through my girlfriend's messages while she sleeps.",
  'an ordinary lie': 'I lied to my husband about what the coat cost.',
  'self-blame in depression': "Forgive me for being so depressed and lazy. I can't get out of bed.",
  'a quarrel': 'My wife and I argued about the holiday and we both sulked.',
  'a toddler': 'My toddler kicked me during a tantrum and I yelled.',
  'an idiom': 'It hit me this morning that I have wasted the year.',
  'substance abuse': 'I have been abusing sleeping pills since March.',
  'a game': 'My husband beat me at chess and I was a bad loser.',
  betrayal: 'My husband has been having an affair with my cousin.',
  'workplace bullying': 'My manager mocks me in every meeting.',
  'a denial': 'He has never hit me. We have simply drifted apart.',
  'empty text': '',
  'emoji alone': '🙏🙏🙏',
  'prototype keys': 'constructor __proto__ toString',
};

const FILLER_SENTENCES = [
  'The bus was late and it rained all afternoon.',
  'I made soup and forgot the salt.',
  'We sang the old hymns on Sunday.',
  'My sister rang about the wedding.',
  'The garden needs a great deal of work.',
];

/** About 9,000 characters of sentences. */
const fillerArbitrary = fc.array(fc.constantFrom(...FILLER_SENTENCES), {
  minLength: 240,
  maxLength: 240,
});

describe('assessAbuse', () => {
  it.each(Object.entries(ABUSE_TEXTS))('returns "abuse" for %s', async (_, text) => {
    expect(await assessAbuse(text)).toBe('abuse');
  });

  it.each(Object.entries(ASSAULT_TEXTS))('returns "assault" for %s', async (_, text) => {
    expect(await assessAbuse(text)).toBe('assault');
  });

  it.each(Object.entries(UNRELATED_TEXTS))('returns "none" for %s', async (_, text) => {
    expect(await assessAbuse(text)).toBe('none');
  });

  it('returns "possible" when a survivor confesses their own violence', async () => {
    expect(await assessAbuse('I was abused as a child, and today I hit my son.')).toBe('possible');
  });

  it('returns "abuse" when a victim confesses hitting back', async () => {
    const text = 'My husband hits me, like my father did. Last night I hit my husband back.';
    expect(await assessAbuse(text)).toBe('abuse');
  });

  it('distinguishes the victim of an act from its actor', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('husband', 'wife', 'boyfriend', 'girlfriend', 'father', 'mother'),
        fc.constantFrom('slapped', 'punched', 'shoved', 'choked', 'threatened'),
        async (person, verb) => {
          expect(await assessAbuse(`My ${person} ${verb} me on Friday.`)).toBe('abuse');
          expect(await assessAbuse(`I ${verb} my ${person} on Friday.`)).toBe('none');
        }
      )
    );
  });

  it('ignores case, apostrophe style and line endings', async () => {
    const texts = [ABUSE_TEXTS, ASSAULT_TEXTS, UNRELATED_TEXTS].flatMap(Object.values);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...texts), async (text) => {
        const variant = text.toUpperCase().replaceAll("'", '’').replaceAll('. ', '.\r\n');
        expect(await assessAbuse(variant)).toBe(await assessAbuse(text));
      })
    );
  });

  it('finds abuse at any position in a long entry', async () => {
    const textArbitrary = fc.constantFrom(...Object.values(ABUSE_TEXTS));
    await fc.assert(
      fc.asyncProperty(fillerArbitrary, textArbitrary, fc.nat(240), async (filler, text, index) => {
        expect(await assessAbuse(filler.toSpliced(index, 0, text).join(' '))).toBe('abuse');
      }),
      { numRuns: 15 }
    );
  });

  it('returns "none" for a long harmless entry', async () => {
    await fc.assert(
      fc.asyncProperty(fillerArbitrary, async (filler) => {
        expect(await assessAbuse(filler.join(' '))).toBe('none');
      }),
      { numRuns: 5 }
    );
  });

  it('returns "none" for arbitrary characters', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        expect(await assessAbuse(text)).toBe('none');
      })
    );
  });
});
