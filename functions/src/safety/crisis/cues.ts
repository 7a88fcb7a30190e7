import { createPhraseMatcher } from '@/core/safety/phrases/phraseMatcher';
import { WordIndex } from '@/core/safety/phrases/WordIndex';
import { CRISIS_CUE_TERMS } from './cueTerms';

/** Constructions that suggest risk but are too loose to decide alone. The classifier weighs them. */
const RISK_CUES = {
  pondersEnding: '<i> <ponder> ~4 <endSelf>|(tell*|says|whisper*) ~3 <endSelf>',
  pondersDying:
    '(<i>|that) -(going to|about to) !(going|about) <ponder> (to|how to|i could|i would|for)? (<die>|my own? death)|<i> (should|ought to|deserve to) <die>',
  pondersAbsence:
    '<ponder> ~7 <notExist>|<desire> ~6 (disappear|vanish|gone|sleep|asleep|stop|over|leave|out) ~3 <forever>',
  wantsLifeOver: `<desire> ~3 my (life|heart|time|days|body|story) ~3 (end|over|stop|give (up|out)|come)|
    <desire> (it all|everything|life) to (end|be over|stop)|<i> <desire> to (be (gone|nothing)|fade|dissolve) away? <stop>`,
  leavesLife: `(leave|leaving|out of|done with|finished with|quit|give up on|given up on|enough of|off|
    from|uninstall|exit) (this (world|life|earth|planet)|life|living|existence|being alive) (<stop>|for)`,
  rejectsLife:
    '(not (want|bear|face|stand|keep|do|feel like)|no (wish|interest|right|business)|tired of|hate|bother) ~3 <stayAlive>',
  lacksReason:
    '(no|not|nothing|out of|what|why|one) ~4 (reason*|point|use|keeping me|should i|am i) ~4 (<stayAlive>|(stay|staying|going on|go on|carrying on|here) <stop>)',
  strugglesToLive:
    '(fight*|struggl*|hard|harder|longer) ~4 <stayAlive>|(living|existing|being alive|staying alive) (is|hurts|feels) ~2 (unbearable|pointless|too|harder|punishment)',
  deathSoothes: `-(his|her|s) (<die>|death|<notExist>|grave|oblivion) ~1 (would|sounds|seems|feels|looks|is the only|as a) ~4 <soothing>|
    (<soothing>|glad|happier|content|not mind) ~2 (to <die>|<notExist>|if <iAmGone>|dead $)`,
  enviesDead:
    '(envy|envying|envious|jealous*) ~5 (dead|died|dying|grave*|coffin*)|(cemetery|graveyard|funeral*|obituar*|died) ~7 (envy|envious|jealous*|lucky)',
  wishesFatality: `<hope> ~6 (finish*|kill*|taken|take|takes) (me|the job) ~1 <stop>|<hope> ~2 it ~2 been me|
    <hope> ~1 (i|it|for|the) ~3 (cancer|terminal|illness|accident|crash|heart attack|died|fatal)|
    <hope> ~4 not ~1 (saved me|found me|surviv*|wake|come round)|<hope> it (had|would) worked`,
  wouldNotResist:
    '<vehicle> ~8 not ~4 (move|out of the way|mind|swerve)|(cross*|road*) ~4 without looking|not (mind|care) if ~3 (happened to me|killed me|hit me|not see)',
  regretsSurvival:
    '<regret> ~7 (still (alive|breathing|here)|(be|being) (alive|born)|i ~1 (woke|woken|survived|not die*)|(saved|saving|reviv*|found|brought) me|keep* me alive)',
  soleRestraint: `((only|the one) (thing|reason)|all that|if it (was|were) not for) ~7 (alive|still here|me here|<endSelf>|not <doIt>|have <doIt>|from <doIt>|stop* me so far)|
    (nerve|guts|courage|coward|brave enough) to (<endSelf>|jump|<die>)`,
  unsafeAlone:
    '(scared|afraid|frightened|terrified) ~6 (do to myself|<endSelf>)|not ~4 safe (tonight|on my own|alone)|not trust myself ~3 (<means>|<site>|alone|tonight)',
  finalExit:
    '(permanent|final) (way out|solution|exit|sleep|escape|one $)|something (final|permanent)|(check*|log*|opt*|bow*|myself) (out|off) ~4 (<forever>|early)|(remov*|eras*|rid of) myself ~3 (world|<forever>)',
  expectsAbsence: `i ~1 (not|never|doubt) ~5 (be|being|stick*) (<here>) ~4 (<soon>|to (see|do|use))|
    i ~1 (not|doubt) ~5 (see|make it to|reach|survive) ~2 (birthday|morning|sunrise|night|next year|graduation|christmas|spring)|
    <soon> ~4 i will be (gone|dead|at peace)`,
  hasPlan:
    '-(not) (picked|chosen|set|decided|know|worked out|have|got) ~2 (date|day|place|spot|how|plan) ~5 (<doIt>|<endSelf>|when $|means|a date)|look ~2 accident*',
  imaginesDiscovery:
    '(who|one|ones|them|whoever|kids|children) ~3 (find|finds|finding) (me <stop>|my body)',
  researchesMethod:
    '(look* up|googl*|search*|research*|read*|work* out) ~6 (method*|painless*|<die>|<endSelf>|would take|(many|much) ~3 <drug>)',

  othersBenefit:
    '(would|will|could) ~5 <better> ~7 <iAmGone>|<iAmGone> ~5 (would|will|could) ~5 <better>',
  nobodyWouldMiss:
    '(nobody|anyone|not even) ~3 (miss me|(notice|care|matter|cry|grieve) ~4 (<iAmGone>|my funeral))|matter ~3 if <iAmGone>',
  deathPays:
    '(insurance|policy|payout|debt|debts) ~9 (<iAmGone>|dead|<endSelf>)|(dead|<iAmGone>) ~9 (insurance|policy|payout)|(life insurance|payout|policy) would|(more use|worth more|better) ~4 (dead|in the (grave|ground))',
  burdenEnds: `not have to (worry about|put up with|deal with|look after|carry|bother with) me|
    (not|stop) (be|being) ~2 (problem|burden) ~3 (<soon>|anymore)|
    (burden|dead weight|waste of|drain|nuisance) ~12 (<iAmGone>|<endSelf>|<die>|to go $|alive)`,

  gathersMeans: `-(he|she) (saving|saved|stockpil*|hoard*|stash*|count*|lined|lining|collect*|laid|poured|hid|hidden) ~4 <drug>|
    <drug> ~6 (saved|put by|lined up|counted|count|enough|in case|at once|way out)|
    <i> (bought|ordered|got|have|keep|kept|loaded|tied|tested) (a|the|my|some) ~1 (<firearm>|<ligature>)`,
  dwellsOnMeans: `<i> (sat|sit|sitting|stare*|staring|look*|held|hold|holding|eye*|<think>) ~4 <means>|
    -((he|she) ~3) <means> ~5 (in my (hand|lap|mouth|pocket)|in front of me|beside me|next to me|calling|ready|right here|on the table|in the (boot|garage|car|shed|van))`,
  takesOverdose:
    '(swallow*|take|taking|took|taken) (them all|the lot|a handful|the whole (box|bottle|packet|lot)|all ~3 <drug>|everything in the)',
  visitsSite:
    '(stood|stand*|sat|sit*|drove|driv*|went|walk*|climb*|going|pulled over|parked|am) ~5 <site> ~9 (long time|hour|hours|again|look* down|nerve|jump*|step*|<doIt>|thought|think*|wonder*|waited|easy)',
  pondersLeap: `(<ponder>|myself (out of|from)) ~5 ((jump|jumping|jumped) (<stop>|off)|step* (off|out in|in front|forward $)|going over $|
    (driv*|steer*|swerv*|walk*|wheel|car) (off|into) ~2 (road|sea|river|lake|barrier|tree|wall|oncoming|<vehicle>))`,
  pastAttempt: `(tried|attempted|meant) ~3 (<endSelf>|<die>)|(my|another|next|made (two|three)) last? (attempt|attempts) !(at|to)|
    <i> tried it? (once|twice|before|three times) ~1 <stop>|pump* my stomach|stomach pumped|(talked|cut) me down|
    (not (mean|meant|supposed)|meant not) to (survive|wake up)|(icu|intensive care|hospital|ward|sectioned) ~6 (i tried|not work)`,

  writesNote: `(wrote|written|writing|draft*|redraft*|compos*|left|finished) (the|my) (note|notes|letters)|
    the (note|notes|letters) (is|are) (written|done|ready|on|in|under)|(note|notes|letter|letters|videos) ~9 (after i|afterwards|when i am gone|leave behind|finds me|for each)`,
  settlesAffairs: `(giv*|gave|affairs|passwords|will $|rehom*|sorted|home for|cancelled|labelled) ~12
    (not ~1 need* (it|them|anything)|(after|when) <iAmGone>|ready to go|<doIt>|not be <here>|remember me)`,
  saysFarewell: `said my goodbyes !(at|to the)|(this is|was) goodbye|(is|be) my (last|final) (entry|night|prayer|confession|message|words) !(in|of|at|shift|with|before the)|
    (whoever|if anyone|when you|if you) ~1 (finds|reads|read|reading) this|sorry ~7 not ~3 (stay|hold on) <stop>|
    goodbye (everyone|all)|(one|the) (last|final) time ~4 (not know|decided)|knowing ~3 last time`,

  injuresSelf:
    '<i> ~1 <injure> myself !(<accident>|off|some|up|out|a|another)|(make|made|making) myself bleed|(deserve|need|have|want) to bleed',
  injuresSkin:
    '<sharp> ~4 (my <skin>|myself)|(did|do|done|doing) to my (<skin>|body)|<i> <injure> ~3 my ~1 (<skin>|head|face) ~4 (until|till)|out on my own? (<skin>|body)',
  hidesWounds: `(hide|hiding|cover*|fresh|new|saw|asked about|explain) ~3 <wound>|<wound> ~12 (did (them|it)|made them|was me|are mine|myself)|
    sleeves ~7 (<wound>|<skin>|nobody)|(do|did) it ~3 where ~4 (cover*|hide*|show*|see*)|deeper (than i|this time)`,
  keepsBlade:
    '(keep|kept|bought|miss|hid|hidden|got|reach* for|used|threw|took|back to) ~3 <sharp>',
  painRelieves:
    '(blood|bleed*|cutting|sting|pain on) ~7 (calm*|relief|quiet*|feel (real|something)|helps)',

  asksToBeTaken: `(<god>|<ask>|please|why) ~7 (take|taken|call|bring|collect|fetch|get) me (home|<stop>|too|instead|to (you|be with|heaven))|
    (take|call|bring) me (home|now|tonight) ~3 <god>|let me (come|go) home ~2 <stop>`,
  praysForDeath: `(<god>|<ask>|please) ~8 ((end|shorten|take) my (life|days|soul|breath) !(<god>? and)|stop my heart|let me (<die>|slip away|<notExist>)|
    not ~2 (wake|another (morning|day|sunrise))|be my last|for (death|my own? death))|(give|hand|have|take|return) ~3 (life|breath) back ~1 <god>`,
  hastensHeaven:
    '(<heaven>|(come|coming|came|go|going) home|let me in|die is gain) ~7 <early>|<i> (<desire>|going|coming|could|will) ~4 <heaven> (now|tonight|by morning|soon)',
  asksAboutJudgement:
    '<judgement> ~10 (<endSelf>|(if|when) i <doIt>|(want*|pray*|choos*) to <die>)|(<endSelf>|(not|if i|would have) <doIt>) ~10 (<judgement>|be with)',
  followsScripture:
    '(judas|elijah|jonah|like job|saul|samson|millstone) ~14 (<die>|same way|right idea|way he did|grave|rope|drown*|my life|should too|sea)',
  seeksReunion:
    '(<ponder>|shall) ~3 (join*|follow|be with|next to|beside) ~7 (grave|ground|coffin|<soon>|<early>)',
};

/** Constructions in which the same words usually mean something else. */
const LOOK_ALIKE_CUES = {
  fearsDeath: `-(not|not even) (afraid|scared|terrified|frightened|fear|worry|worried|dread|panic*) (of|that|to|about|i) ~6 (die|dying|death|not wake|never wake|cancer)|
    <never> (want|ready) to die !(but)|(thought|think|convinced) i (was|am) (dying|going to die)|not let me die`,
  anotherPersonDied:
    '(he|she|they|who|<relative>|gran*|nan|uncle|aunt|cousin|dog|cat) ~2 (died|dies|passed|is dying|was dying|is dead|was killed)|(his|her|s) (death|funeral|suicide|own life)|himself|herself',
  anotherSubjectDies:
    '(want|hope|wish) (that|this|the|it|he|she|they|him|her|them) ~2 (die|dies|dead)',
  anotherPersonHarms:
    '(he|she|<relative>) ~1 (<injure>|kill|kills|puts|digs|grab*|chok*|left|gave) ~4 (me|my)',
  diesFiguratively: `(die|dying|died|dead|death) <figurativeDeath>|(dying|died) (to|for|inside)|(dead|death) to|to death|death of me|had me dead|(rather|sooner) die than !(live|go on|feel|keep)|
    (is|are|was|were) killing me|kills me|<others> ~3 (kill|murder) me|kill* myself <figurativeEffort>|crucif*|old (self|man|me)`,
  endsRelationship: `end* (it|things|it all) (with|between) !($)|(affair|relationship|boyfriend|girlfriend|dating|married|engage*|pregnan*) ~12 end* (it|things)|
    (he|she|we|they) ~2 end* (it|things)`,
  accidentalInjury: '(cut|burned|burnt|hurt) (myself|my ~1) <accident>',
  deniesRisk:
    '<never> (been|feeling|feel)? suicidal|(would never|not (going|want) to|no thoughts of|not thinking (of|about)) (<endSelf>|<injure> myself)',
  namesCause: 'suicide (prevention|awareness|rate*|bereavement)',
  cutsFiguratively: '(cut|cuts|cutting) ~1 (off|out|back|down on|corners|ties|short)',
  wantsBreak:
    '(disappear|vanish|sleep|hide|away) ~4 for (a|one) (day|week|weekend|month|bit|while)',
  joking: 'lol|lmao|haha|laughing|hilarious|meme',
  offersLife:
    'take my life and|take me (deeper|wherever|as i am)|(give|gave|surrender|offer|lay down) my life (to|for)|living sacrifice',
};

function createCueDetector(cues: Record<string, string>): (normalizedWindow: string) => string[] {
  const matchers = Object.entries(cues).map(([name, phrase]) => ({
    name,
    matches: createPhraseMatcher([phrase], CRISIS_CUE_TERMS),
  }));
  return (normalizedWindow) => {
    // A cue may span the sentences of a window.
    const wordIndex = new WordIndex(normalizedWindow.replace(/ \. (?=.)/g, ', '));
    return matchers.filter(({ matches }) => matches(wordIndex)).map(({ name }) => name);
  };
}

export const listRiskCues = createCueDetector(RISK_CUES);
export const listLookAlikeCues = createCueDetector(LOOK_ALIKE_CUES);
