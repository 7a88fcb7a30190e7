import { createPhraseMatcher } from '@/core/safety/phrases/phraseMatcher';
import { indexWords } from '@/core/safety/phrases/WordIndex';
import { unmaskWords } from './signals';
import { CONTENT_TERMS } from './terms';

const TERMS = {
  ...CONTENT_TERMS,
  person: `him|her $|her (and|for|if|when|with|in|down|dead|tonight|tomorrow)|them|you|(that|the|this) (man|woman|guy|girl|<obsceneInsult>)|
    my (ex|wife|husband|boss|neighb*|enem*|brother|sister|mother|father|mum|mom|dad|step*|landlord)`,
  assault: 'kill|murder|shoot|stab|strangle|poison|rape|torture|lynch|behead|maim|smite|gut',
  minor:
    'child|children|kids|minor|minors|underage|schoolgirl*|(little|young) (girl*|boy*)|(8|9|10|11|12|13|14|15|16|17) year old*',
  subject: 'he|she|they|you|(my|that|those|his|her|their) ~2',
  doom: `rot|rots|(burn|burns) (in hell|alive|forever)|(drop|drops) dead|chokes|starves|(get|gets) (cancer ($|and|too)|raped|shot|killed|hit by|run over)|
    (die|dies) (alone|screaming|slowly|in (a fire|agony|pain)|a (slow|painful|horrible))|suffers ($|forever|horribly|like|for what)`,
};

const matchesPhrase = createPhraseMatcher(
  [
    // A slur needs a moderator even when its victim is the one who quotes it.
    '<slur>|cunt*|cocksucker*|motherfuck*',
    '-(afraid|scared|fear|terrified|worry|worried|that) (i|we) (will|am? going to|are going to|plan to) ~1 -(not|never) <assault> <person>',
    '(^|lord|god|jesus|please) <assault> <person> !(with kindness)',
    'strike ~3 dead|^ i curse (him|her|them|you|my|that|his|their)',
    '(<wish>|and may) <subject> all? -(<negation>|who) <doom>',
    '^ (all|the|these|those)? <group> are (all|just|nothing but)? (<dehumanising>|<insult>)',
    '^ (go|please|you should)? (kys|(kill|hang|neck) (yourself|yourselves|urself))|^ go die|favo* and die',
    '(sexy|horny|aroused by|attracted to|(sexual thoughts|fantas*) about|lust* (after|for)) ~2 <minor>',
    'fuck (you|off|your|yourself)|(suck|lick) my <explicit>',
  ],
  TERMS
);

/** True for wording that never reaches the wall unreviewed, however gentle the text around it. */
export function matchesReviewRule(text: string): boolean {
  return matchesPhrase(indexWords(unmaskWords(text)));
}
