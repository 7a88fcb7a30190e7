import { ABUSE_TERMS } from '@/core/safety/abuseTerms';
import type { PhraseTerms } from '@/core/safety/phrases/parsePhrase';

/**
 * "strong" usually means abuse alone, "weak" sometimes does, "supporting" is common in any entry and
 * matters only beside another signal, and "benign" counts against abuse.
 * Signals of one strength share a model weight, so a rare signal needs few training examples.
 */
export type SignalStrength = 'strong' | 'weak' | 'supporting' | 'benign';

/** Per strength, each signal's name and phrases. Retrain the abuse model after changing a table. */
export type SignalTable = Record<SignalStrength, Record<string, readonly string[]>>;

export const SIGNAL_TERMS: PhraseTerms = {
  ...ABUSE_TERMS,
  affirmed: '-(not|never|not ever|never once|accidentally)',
  me: 'me|us',
  him: 'him|her|them',
  his: 'his|her|their',
  he: 'he|she|they|(my|our)? (<partner>|<parent>|<carer>|son|daughter|grandson|brother)',
  someone: 'anyone|anybody|someone|people|a soul',
  dependants: '(the|my|our) (kids|children|baby|boys|girls|son|daughter|grandchildren)',
  pet: '(the|my|our) (dog|dogs|cat|cats|puppy|kitten|kittens|rabbit|hamster|bird|pet|pets)',
  body: `<bodyPart>|arm|arms|wrist|wrists|hair|cheek|lip|nose|rib|shoulder|back|leg|legs|chest|ear
    |finger|fingers|tooth|teeth|collarbone|windpipe|skin|foot|ankle|skull|cheekbone|side`,
  surface: `wall|walls|door|doorframe|floor|ground|stairs|steps|counter|fridge|table|radiator|window
    |dresser|wardrobe|cupboard|cabinet|bath|sink|tiles|pavement|car|bed|couch|sofa|stove|cooker
    |dryer|mirror|worktop|banister|headboard|fence`,
  weapon: `knife|knives|gun|guns|pistol|rifle|shotgun|bat|hammer|machete|axe|blade|scissors
    |screwdriver|bullet|crowbar`,
  injury: `bruise|bruises|bruising|marks|mark|welts|black eye|(split|fat|bust) lip|scratches
    |fingerprints|burn
    |burns|stitches|swelling|injuries|concussion|handprint`,
  income: `wages|wage|salary|pay|paycheck|paychecks|paycheque|pension|benefits|earnings|money|income
    |inheritance|disability|social security`,
  lifeline: `passport|passports|papers|documents|visa|wheelchair|walker|walking frame|crutches|cane
    |hearing aid*|medication|medicine|meds|insulin|inhaler|tablets|pills|morphine|painkillers
    |birth control|contracept*|alarm|buzzer|call bell`,
  possession: 'phone|telephone|keys|key|card|cards|glasses|shoes|purse|wallet|car|laptop|bible',
  intimateArea: `skirt|dress|top|shirt|blouse|bra|pants|trousers|jeans|shorts|underwear|knickers
    |clothes|nightie|nightdress|pyjamas|pajamas|breast|breasts|thigh|thighs|leg|legs|crotch|tights
    |leggings|panties|bottom|backside|bum|butt|groin`,
  insult: `stupid|worthless|useless|ugly|fat|pathetic|disgusting|whore|slut|slag|bitch|cow|pig|idiot
    |crazy|mental|insane|trash|garbage|dumb|thick|retard*|filthy|psycho|waste of|a mistake|frigid
    |revolting|repulsive|filth|vermin|scum|loser|unlovable|a curse`,
  habitually: `every (single)? (day|night|morning|time|evening|hour|week)|daily|constantly|always
    |all the time|most (days|nights)|for (hours|days|weeks|years)|all (day|night)|day after day
    |years of|through the night`,
  strike: `hit|hits|hitting|slap*|punch*|kick*|beat|beats|beating|beaten|smack*|struck|strikes
    |backhand*|headbutt*|batter*|thump*|whip*|whoop*|thrash*|caned|canes|clout*|wallop*|belted|belts
    |flog*|bash*|bit|bites|biting|scratch*|claw*|pinch*|burn*|scald*|stab|stabbed|kneed|elbowed
    |spank*
    |chok*|strangl*|throttl*|smother*|shov*|attack*|assault*|glassed|jumped|mugged|manhandl*
    |whack*|cuffed|lamped|decked|roughed|rammed|jabs|jabbed|pummel*|lashed|lashes|suffocat*`,
  seize: `grab*|grip*|twist*|squeez*|yank*|drag*|pin|pins|pinned|pinning|wrench*|bent|bends|slam*
    |bang*|smash*|stamp*|stomp*|crush*`,
  propel: 'push*|threw|throw*|flung|flings|hurl*|knock*|chuck*|slung|tipped|tips|toss*',
  remove: `take|takes|took|taken|taking|keep|keeps|kept|hide|hides|hid|hidden|hiding|withh*
    |confiscat*|flush*|seiz*|holds|lock* (up|away)|threw (out|away)|throws (out|away)|cancel*`,
  destroy:
    'smash*|break|breaks|broke|broken|breaking|destroy*|rip*|tore|cut up|cuts up|burn*|snap*',
  say: 'say|says|said|saying|tell|tells|told|telling|swore|swears|warn*|whisper*|scream*|shout*',
  threatOf: 'threat* to|(he|she|they) (will|would|could|can|(is|was|are) going to)',
  game: 'scrabble|tennis|golf|cards|squash|pool|monopoly|darts|chess',
  childAge: `five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen
    |5|6|7|8|9|10|11|12|13|14|15|16`,
  afraid: 'afraid|scared|frightened|terrified|petrified|fearful',
  disclose: 'tell|told|leave|left|go|speak|say anything|report|complain|scream|refuse|break up',
};
