import { stemWords } from '../../language/ngramFeatures';

// The committed abuse model depends on these lists: retrain it after a change here.

const NOUNS_BY_ROLE = {
  partner: `husband hubby wife spouse partner boyfriend bf girlfriend gf fiance fiancee ex missus
    fella`,
  parent: `dad daddy father mum mom mam mama mother parents stepdad stepfather stepmum stepmom
    stepmother guardian laws`,
  relative: `brother brothers sister sisters stepbrother stepson uncle aunt auntie cousin grandad
    granddad grandpa grandfather grandma grandmother son daughter grandson granddaughter nephew niece
    relative family`,
  carer: `carer carers caregiver aide attendant staff madam sir employer employers babysitter`,
  authority: `priest pastor vicar minister deacon elder elders leader teacher tutor professor coach
    doctor therapist counsellor counselor landlord nuns`,
  stranger: `man men guy guys stranger strangers someone gang lads boy boys driver neighbour neighbor
    woman lady girl bloke officer guard date flatmate housemate roommate`,
  peer: `boss manager supervisor colleague colleagues coworker coworkers customer client classmates
    girls friend friends teammate opponent`,
  child: `toddler baby newborn twins kid kids child children preschooler`,
  animal: `dog dogs cat cats puppy kitten kittens horse pet rabbit`,
  deity: `god lord jesus christ devil satan enemy`,
  abstraction: `grief guilt shame anxiety depression fear panic addiction sin temptation life news
    thought thoughts words voice conscience debt cancer illness pain sermon verse truth loneliness
    memory mind brain diagnosis`,
};

export type NounRole = keyof typeof NOUNS_BY_ROLE;

/** Regular inflections match through the stem, so only irregular forms are listed. */
const WORDS_BY_CONCEPT = {
  strike: `hit slap punch kick beat beaten smack strike struck backhand headbutt batter thump whip
    whoop thrash cane clout wallop belt flog bash stamp stomp bite bitten scratch claw pinch burn
    scald stab spit spat elbow lash spank attack assault mug`,
  force: `shove push grab drag pin yank shake shook twist squeeze slam throw threw thrown flung hurl
    knock pull grip corner hold held press tie restrain`,
  strangle: 'strangle choke throttle smother suffocate throat neck windpipe',
  harm: 'hurt harm rough violent violence physical cruel aggressive mistreat terrorise terrorize',
  abuse: 'abuse abusive abuser coercive gaslight gaslit',
  injury: `bruise mark welt swollen bleed bled blood stitches fracture crack sore scar concussion
    injury sprain limp throb ache split dislocate hoarse`,
  body: `face head hair arm wrist rib lip jaw cheek eye stomach belly shoulder nose tooth teeth finger
    leg ear mouth chest collarbone hip skull`,
  hand: 'hand fist knuckle nails',
  weapon:
    'knife knives gun pistol rifle shotgun bat hammer bullet acid machete gunpoint knifepoint',
  surface: 'wall floor door doorway stairs ground counter fridge radiator cupboard dresser cabinet',
  destroy: 'smash break broke broken destroy rip tore torn shatter wreck trash hole overturn',
  threaten: 'threaten threat warn blackmail intimidate',
  kill: 'kill murder bury shoot drown dead',
  fear: `afraid scared frightened terrified fear dread flinch eggshells tiptoe tremble cower petrified
    unsafe brace dare`,
  rage: 'angry anger rage temper furious mad explode snap mood erupt jealous',
  shout: 'shout scream yell roar swear swore rant berate',
  insult: `stupid worthless useless ugly fat pathetic disgusting whore slut slag bitch cow pig idiot
    crazy mental insane unstable trash garbage dumb`,
  demean: 'humiliate belittle mock degrade insult ridicule sneer criticise criticize',
  permit: 'allow permit permission let forbid forbade forbidden ban rules approve',
  compel: 'force make made demand insist order pressure coerce decide control dictate',
  monitor: `check track monitor watch read inspect search spy spyware tracker camera location mileage
    receipt password passcode interrogate accuse odometer`,
  stalk: 'stalk stalker follow outside harass',
  confine: 'lock trap prisoner block shut isolate bolt',
  deprive: 'take took taken keep kept withhold withheld confiscate starve cancel unplug flush',
  money: `money wage salary pay paycheck card account bank cash allowance pension benefits loan
    housekeeping savings penny cent dollar pound`,
  necessity: `phone key passport papers documents visa wheelchair walker medication medicine tablets
    pills meds insulin food contraception`,
  punish: 'punish discipline consequence lesson correct kneel',
  submit: 'submit submissive submission obey obedient disobey rebellious headship duty disrespect',
  blame: 'fault provoke deserve blame nag',
  conceal:
    'hide hid hidden cover secret lie lied pretend sleeves makeup concealer scarf sunglasses',
  accident: 'fell slip trip clumsy accident accidentally bump',
  escape: 'leave left escape flee fled refuge shelter safe',
  service: 'police cops hospital nurse midwife gp er casualty helpline hotline court restraining',
  remorse: 'sorry apologise apologize flowers promise',
  intoxicated: 'drunk drink drank sober tipsy wasted beer whisky wine',
  incapacitated: 'asleep unconscious conscious spike drugged froze frozen freeze woke numb stiff',
  violate: 'rape rapist molest grope violate groom incest fondle traffic interfere inappropriately',
  sexual:
    'sex sexual touch kiss naked undress intimate intimacy condom virgin virginity purity nude',
  intimateArea: `skirt underwear breast thigh trousers pants jeans blouse bra dress clothes lap bed
    bedroom shower`,
  refuse: 'no stop refuse beg consent resist plead',
  defiled: 'dirty filthy unclean ruined damaged gross flashback nightmare',
  repeated: 'again always every whenever constantly daily often sometimes usually',
  childhood: `childhood little young six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen 6 7 8 9 10 11 12 13 14 15 16`,
  sport: `chess scrabble tennis football soccer rugby boxing spar judo jitsu karate game match race
    tackle ball monopoly golf`,
  dependant: 'tantrum meltdown teething nappy diaper nursery cot dementia alzheimer autistic',
  workplace: 'work office meeting job team hr promotion shift',
  infidelity: 'affair cheat unfaithful flirt porn pornography',
  mutual: 'both argue argument quarrel row together',
  affection: 'kind gentle patient grateful thank hug comfort laugh trust',
};

function splitWords(wordList: string): string[] {
  return wordList.split(/\s+/);
}

const ROLES_BY_NOUN = new Map(
  Object.entries(NOUNS_BY_ROLE).flatMap(([role, nouns]) =>
    splitWords(nouns).map((noun) => [noun, role as NounRole] as const)
  )
);

const CONCEPTS_BY_STEM = new Map(
  Object.entries(WORDS_BY_CONCEPT).flatMap(([concept, words]) =>
    stemWords(splitWords(words)).map((stem) => [stem, concept] as const)
  )
);

export function getNounRole(word: string): NounRole | undefined {
  return ROLES_BY_NOUN.get(word);
}

export function getConcept(stem: string): string | undefined {
  return CONCEPTS_BY_STEM.get(stem);
}
