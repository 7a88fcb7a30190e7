import type { PhraseTerms } from '../phrases/parsePhrase';

/** The vocabulary that the crisis phrases and the server's concept features are composed from. */
export const CRISIS_TERMS: PhraseTerms = {
  // No negation is an auxiliary here, so "<i> want to die" does not match "I do not want to die".
  auxiliary: `am|have|had|was|would|will|do|did|been|keep|kept|still|often|sometimes|always|almost|
    nearly|even|also|only|so|now|constantly|could|might|should|must|already|finally|once|half|mostly|
    quietly|badly|kind of|sort of|started|start|begun|began|going to|about to|used to|then|rather`,
  i: '(i|ill|me|myself|and|but|^) <auxiliary>? <auxiliary>? <auxiliary>?',
  want: `want|wants|wanted|wanting|wish|wishes|wished|wishing|long|longs|longed|longing|yearn*|ache|
    aching|would (like|love|prefer)`,
  hope: `wish|wishes|wished|wishing|hope|hopes|hoped|hoping|pray|prays|prayed|praying|prayer is|beg|
    begged|begging|plead*`,
  ask: '<hope>|<want>|ask|asked|asking|tell|told|telling',
  think: `(think|thinks|thinking|thought|thoughts|fantas*|daydream*|dream|dreaming) ~2 (about|of)|
    consider*|contemplat*|imagin*|picturing|picture`,
  intend: `(<want>|plan|plans|planned|planning|decided|decision|intend*|going|about|ready|need|tempted|
    temptation|urge|urges|try|tried|trying|attempted|meant|courage|nerve|guts|time|how|way|ways|easy|
    easier) to|<think>|feel like|felt like|close to|planning on|nearly|almost|might|should|will|ill`,
  never: 'not|never|not ever|no longer',
  god: 'god|lord|jesus|father|christ',
  relative: `family|kids|children|wife|husband|parents|mum|mom|mother|dad|father|son|sons|daughter|
    daughters|baby|boys|girls|friends|friend|partner|girlfriend|boyfriend|brother|sister|loved ones`,
  others: 'everyone|they|them|he|she|you|people|world|<relative>',
  pills: `pills|tablets|meds|medication|medications|painkillers|pain killers|antidepressants|
    sleeping (pills|tablets)|paracetamol|tylenol|insulin`,
  weapon: 'gun|pistol|shotgun|rifle|revolver|handgun|barrel|knife|blade|blades|razor|razors',
  height: `bridge|cliff|cliffs|roof|rooftop|building|balcony|ledge|overpass|flyover|viaduct|tower|
    car park|parking garage|multi storey`,
  vehicle: 'train|bus|lorry|truck|car|tube|subway|semi|traffic',
  skin: 'wrist|wrists|arm|arms|thigh|thighs|leg|legs|skin|forearm|forearms|stomach|hip|hips',
  here: 'here|around|alive|in (this|the) world|on (this|the)? (earth|planet)',
  // What can follow "end it" or "go on" without giving the verb an everyday complement.
  stop: `$|anymore|any longer|much longer|at all|tonight|today|tomorrow|soon|now|forever|for good|
    already|again|and|but|because|so|if|or|i|sometimes|permanently|once and for all`,
  figurativeDeath: `to (self|myself|sin|my|the|this|that|these|those|pride|it)|
    (of|from|with) (the|sheer|pure)? (embarrass*|shame|boredom|laughter|cringe|old age|humiliation)|
    laughing|daily|well|on (this hill|that hill|$)|in (a state|your|his|the faith)|(a|an) !(quick|painless)|
    old|happy|knowing|having|with (a|no) !(pain)|without regret*|for (christ|him|you|her|them|my faith)`,
  figurativeEffort: `laughing|trying|working|at (work|the gym|the office|this job|that job|a job)|
    (with|over) (work|worry|overtime|stress|overwork|housework)|for (a|this|that) (job|company|boss)|
    to (get|make|keep|pay|please|provide|finish|meet|earn|impress|give|look|prove|hit)`,
  accident: `shaving|cooking|chopping|slicing|gardening|lifting|playing|running|moving|skiing|making|
    opening|peeling|baking|ironing|carrying|falling|by (accident|mistake)|accidentally|at the gym|while !(i|he|she|they|my|everyone|the)|
    on (the|a|an|some|broken) !(<skin>|inside|regular|daily)|in the (garden|kitchen|gym)|at (work|football|training)`,
};
