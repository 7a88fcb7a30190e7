import type { PhraseTerms } from '@/core/safety/phrases/parsePhrase';
import { CRISIS_TERMS } from '@/core/safety/crisis/terms';

/** The phrase vocabulary, extended with the looser word classes that only cues use. */
export const CRISIS_CUE_TERMS: PhraseTerms = {
  ...CRISIS_TERMS,
  desire: '<want>|<hope>|rather|prefer|crave|craving|sooner|give anything|feel like|ready',
  ponder:
    '<intend>|<desire>|wonder*|idea of|thought|whether to|-((said|told me|say|says) that? i) could|decid*|choos*|mean to',
  endSelf: `(end|ending|ended|finish|finishing) (it|things|it all|everything) !(with|between|off)|
    (end|ending|take|taking|took|finish*|stop*) (my|their|your) own? (life|lives)|by my own hand|
    kill* (myself|themselves)|suicide|suicides|(do|doing) something ~1 to myself`,
  doIt: '(do|did|done|doing) it !(again|for|with|to|anyway)|(go|going|gone|went) through with it|act on (it|them)',
  die: '(die|dying|be dead|being dead) !(<figurativeDeath>|for a|to|than !(live|go on|feel|face|keep|carry on|this))',
  notExist: `<never> to? (exist*|(be|being) (<here>|anywhere) (<stop>|a lot|all|is|would|sounds)|
    (be|being) alive|(wake|waking) up? (<stop>|is|would))|(stop|stopped|stopping|cease) to? (exist*|
    living <stop>|breathing|being (here|alive))`,
  iAmGone: `i ~1 (died|die|disappeared|vanished|stopped existing|(was|were|am|be) (dead|gone|out of the (way|picture)))|
    i ~2 <never> ~1 (<here>|exist*|born|in (it|the picture|their lives))|without me|me (dead|gone)|
    my (death|absence)|rid of me`,
  stayAlive: `(stay|staying|keep|keeping|be|being|still|remain*) (myself|me)? (alive|breathing)|
    (keep|on|continue|continuing) living|-(his|her|their|s|that|a) (live|living|exist|existing|life) <stop>|be here <stop>`,
  better: `better|happier|easier|simpler|kinder|lighter|relief|relieved|free|freer|thrive|fine|improve|
    cope|manage|glad|spared|solve*|favour|favor|best|kindest|move on|get over|life back|lives back`,
  soothing: `relief|peace|peaceful|calm*|comfort*|sooth*|rest|restful|mercy|blessing|nice|lovely|
    inviting|appealing|tempting|welcome|easier|friend|answer|solution|look forward`,
  regret: `disappoint*|sorry|gutted|angry|furious|resent*|hate|regret*|cheated|let down|sinks|sank|
    unfortunately|cried|cry|wept|sad|dread|curse*`,
  forever: 'forever|for ever|for good|permanently|never (come|coming) back',
  soon: `tonight|tomorrow|soon|shortly|morning|weekend|monday|tuesday|wednesday|thursday|friday|
    saturday|sunday|next (week|month|year)|much longer|for long|christmas|easter|summer|spring|birthday`,
  drug: '<pills>|morphine|prescription|prescriptions|oxy*|codeine|opioids|packets|sleepers|medicine',
  firearm: 'gun|guns|pistol|shotgun|rifle|revolver|handgun|firearm',
  ligature: '-(of my|enough) rope|noose|beam|rafter|rafters',
  means: '<drug>|<firearm>|<ligature>|blade|blades|razor|knife',
  site: `<height>|edge|railing|parapet|tracks|platform|railway|level crossing|quarry|reservoir|weir|
    top floor|pier`,
  sharp: `blade|blades|razor|razors|knife|scissors|compass|sharpener|something sharp|box cutter|
    (piece of|broken) glass|(a|the|my) lighter|straighteners|safety pin`,
  injure: `cut|cuts|cutting|burn|burns|burned|burnt|burning|hurt|hurting|harm|harming|hit|hitting|
    punch*|slap*|scratch*|bruis*|whip*|carv*|slic*|scald*|injur*|stab|stabbing|bang*|bite|biting`,
  wound: 'cuts|marks|scars|burns|wounds|scratches|lines|welts|scabs',
  heaven: 'heaven|glory|paradise|eternity|(with|to|see|meet) (<god>|the lord|my maker|my saviour)',
  judgement: `hell|heaven|forgive*|forgiveness|unforgivable|unpardonable|damn*|sin|saved|salvation|soul|
    souls|mercy|grace|judgement|judgment|<god>|burial|purgatory`,
  early: `early|myself there|sooner|before my time|uninvited|ahead of (time|schedule)|without being called|
    (not|can not|could not) ~2 wait|why ~2 wait|hurry*|tired of waiting|by myself`,
};
