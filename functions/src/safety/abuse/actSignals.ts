import type { SignalTable } from './signalTerms';

/** Things that someone does. Each phrase is a predicate: its subject comes from `tagRoles`. */
export const ACT_SIGNALS: SignalTable = {
  strong: {
    striking: [
      `<affirmed> <strike> <me>
        !(at (everything|<game>)|out|off|to it|to the (punch|post|job|promotion|last)|that|how|as
        |like a
        |up for|on the back|in the back $|in (his|her) sleep|by accident|with a (pillow|fee|bill))`,
      `<affirmed> (<strike>|<seize>|broke|broken|split|fractured|dislocated) on? ~2 my <body>
        !(into (going|doing|joining))`,
      '<affirmed> (spit*|spat) (on|at|in) (me|my face)',
      '(knock*|push*|throw*|threw|slap*) me (about|around)',
      '(lay*|laid|lash* out|came|comes|went|goes|set) (into|at|for|on|upon) me (with|when|again)',
      `(gave|gives|giving|given|left|leaves) me with? (a|the|another)?
        (<injury>|hiding|beating|slap|belt|back of)`,
      `<affirmed> (rais*|lay|lays|laid|put|puts|putting|lift*) (a|<his>) (hand|hands|fist)
        (to|on|at|against) me`,
      '(takes|took|uses|used|taking off) (a|the|<his>) (belt|strap|rod|cane|fists)',
      `<affirmed> (get|gets|got|getting|turns|turned|is|was|be|been) ~2
        (violent|physical|rough|heavy handed) ($|with me|when|again|after|and|anyway)`,
      '(pour*|threw|throws|tip*|dump*) ~2 (boiling|hot|scalding|cold) ~1 (on|over|at) me',
      '<affirmed> (leave|leaves|left|leaving) ~2 <injury>',
    ],
    overpowering: [
      '<propel> me (out of|off) (my|the) (chair|wheelchair|bed)|me in a (headlock|chokehold)',

      '(had|got hold of|let go of) my (throat|neck)',
      '(<propel>|<seize>) me up? (against|across)',
      `(<propel>|<seize>|held|holds|had|put) me up?
        (against|into|down|onto|to|through|across|on|out of) (the|a|his) ~1 (<surface>|room|hall)`,
      '(<seize>|pull*|held|holds|had|pick*|lift*) me ~4 by (the|my) (<body>|collar)',
      '(held|hold*|pin|pins|pinned|push*|knock*) me (down|over $|unconscious|out cold)',
      `(held|hold*|push*|forc*|rub*) my (head|face|wrist|wrists|hand)
        (under|down|in|into|until|so|on the stove|to the)`,
      `-(your|my) (hand|hands|arm|forearm|knee|thumbs|cord|belt|pillow) ~1
        (around|round|on|across|over|to) my (throat|neck|windpipe|mouth|nose)`,
      'pillow (on|over) my face',
      '(shook|shakes|shaking|<seize>|corner*) me !(a|to|along|up $|out to|awake|about)',
      '(knelt|kneels|sat|sits|stood) on (me|my <body>)',
      '(threw|throw*|flung|flings|hurl*|chuck*) ~4 at (me|my <body>)',
      'pull* (out)? my hair',
    ],
    intimidation: [
      '(rais*|clench*|closed|shakes|shook) <his>? (fist|fists)',
      '(left|leaves|put|dumped) me ~5 (side of the|roadside|out of the car)',
      'know* where (i live|i moved|my ~1 live*)',
      `(held|hold*|point*|pull*|wav*|put|load*|clean*|show*|got|gets|sleeps with|lays|sharpen*) me?
        (a|the|<his>) ~1 <weapon>`,
      '(chas*|threat*) me ~4 with (a|the|<his>)',
      '(punch*|kick*|fist through) ~3 (wall|walls|door|doors|windshield|windscreen)',
      '<affirmed> (threatens|threatened|threatening|terrori*|blackmail*) <me>',
      '(block*|barricad*|stood in|stands in) the (door|doorway|exit)',
      '(stands|stood|standing|towers|looms) over me',
      '(scream*|shout*|yell*|gets|got) (right|up)? in my face',
      '(<strike>|kill*|drown*|hurt*|threw|throws|starv*|poison*) <pet>',
      `(driv*|drove|swerv*|speeds) ~12 (to (scare|frighten|punish) me|until i|at me|when (he|she)
        is angry)`,
      '<destroy> ~2 my (<possession>|things|stuff|clothes|sim)',
      `(smash*|throws|throwing|breaks|breaking)
        (things|stuff|plates|furniture|up the|the (house|room|place))`,
    ],
    confinement: [
      `(not|never) (let|lets|allow|allows) me ~6
        (friends|family|sister|mum|mom|mother|parents|church|house|alone|doctor|hospital)`,
      '(lock*|shut|shuts|bolt*) <me> (in|inside|out|outside|up|on|under|away)',
      '(tie|ties|tied|chain*|strap*) me (up|to|down)',
      `(not|never) (let|lets|allow|allows|permit) me to? (see !(<dependants>|(the|my) grand*)
        |leave|work|out|go out|go anywhere|visit
        |call|ring|phone|speak|talk|sleep|eat|have (a|any|my own)? ~1
        (friends|money|job|<possession>))`,
      '(forbid*|forbade|banned|bans|isolat*) me',
      'cut* me off from',
      '(made|makes|forced) me to? (quit|give up|drop|block|delete|stop seeing)',
    ],
    deprivation: [
      '(puts|put|moves|moved|leaves) my ~4 (out of reach|out of my reach|can not reach)',
      'takes (all|everything|every penny|every cent) (that)? i (earn|make)',
      '-(me|me to) (<remove>|has|have|puts|moves|unplug*) away? (my|our) ~1 <lifeline>',
      `(takes|keeps|controls|seizes|collects|withholds|take|has) (all|all of)? (my|the) ~1
        <income>`,
      '<affirmed> control* (everything|every|all the|what i|who i|where i|me|my)',
      `(decides|dictates|chooses|picks) (what|who|when|whether|if) (i|we)|(chooses|picks) my
        (clothes|outfits|friends)`,
      'tells me (what to (wear|eat|think)|(what|who|when) i (can|may))',
      '(loan|loans|debt|debts|cards|credit) ~2 in my name',
      '(starves|starved|starve|not feed|not change|not wash) me',
      '(leaves|left|leave) me ~2 (wet|soiled|unwashed|on the (toilet|floor)|without (food|water))',
    ],
    rejection: [
      'wish* i (had|would|was|were) (never (been)? born|dead|died|die)',
      'should have (aborted|got rid of|drowned) me|tell* me to (kill myself|hurry up and die)',
    ],
    coercion: [
      `(make|makes|made|forc*) me to? (kneel|beg|crawl|stand|strip|undress|touch|watch|show|send
        |sign|prove|account|hand over|perform|go down|sleep (on|in|with|outside)|do
        (things|stuff|sexual))`,
      `(punishes|punished|punish|chastis*|disciplines|disciplined|disciplining|gaslight*
        |interrogat*|stalk*) me`,
      `<affirmed> (checks|check|reads|monitors|tracks|searches|inspects|go* through|listens in on)
        (all|all of)? (my|the) (phone|messages|texts|location|mileage|calls|emails|underwear
        |receipts|odometer)`,
      '(tracks|tracking|times|weighs|spies on) me',
    ],
    sexualViolation: [
      '(put|puts|had|ran) (his|her) hand* (all over|on) me',
      'us* me for sex|(hurt|touched) me sexually',
      '(undid|unbuttoned|unzipped) my',
      'watch* me (shower|undress|change|in the (bath|shower))',
      `<affirmed> (rape|raped|rapes|raping|molest*|grop*|violat*|fondl*|groom*|drugged|roofied
        |abus*|interfer* with|messed with|felt) me`,
      '(hand|hands|fingers) ~1 (up|down|inside|under|into|in|between) my <intimateArea>',
      '(grab*|touch*|squeez*|tore|rip*|pull* (at|off|down)|took off) my (<intimateArea>|private*)',
      `<affirmed> touch* me ~2 (where|somewhere|there|inappropriately|under|in (a way|ways|places)
        |when|while|at night|since|after)`,
      '(used to|would|started|keeps|kept|been) touch* me|<affirmed> touches me',
      '(did|do|does|doing|done) (things|something|stuff) to me',
      `(came|comes|come|coming|climb*|got|gets|crept|creeps|sneak*|snuck) (in|into|to) my
        (bed|room at night|bedroom at night)`,
      `<affirmed> forc* (a kiss|my legs|me $|me (when|and|to have|into (sex|bed))|himself|herself
        |<his> (way|hand|tongue))`,
      'not take no for|had <his> way with me|took advantage of me (when|while)|took turns',
      '(took|takes|removed|slipped) off? the condom|holes in the condom*',
      'expos* himself|(rub*|press*) (himself|up) (against|behind|on) me',
      '(sex with me|on top of me|inside me) ~3 (anyway|while i|when i was)',
    ],
  },
  weak: {
    harming: [
      '<affirmed> -(that|what|which) (hurt*|harm*|mistreat*|scares|frightens|terrifies) <me>',
    ],
    pushing: [
      '<affirmed> <propel> me !(to|away|a|the|under the bus)',
      '<affirmed> <strike> !(of|$)',
    ],
    demeaning: [
      '(call*|<say>) (me|that i am|i am) ~5 (<insult>|names|nothing $)',
      '(humiliat*|belittl*|degrad*|mock*|insult*|berat*|ridicul*) (me|my)',
      'puts me down|treats me like',
    ],
    destroying: ['(<destroy>|threw (out|away)) (my|every) !(heart|trust|confidence)'],
    shouting: ['(scream*|shout*|yell*|roar*|swear*|swore) at <me>'],
    raging: [
      'berserk|ballistic',

      `(get|gets|got|is|was|goes|went|turns) ~2
        (angry|mad|furious|nasty|jealous|cross|mean|annoyed|upset|bad $|like (that|this))`,
      '(lose|loses|lost) (it|<his> temper|control)|explod*|rages|snaps|kicks off|flies into',
    ],
    restricting: [
      'forbid*|forbade|not (allow|permit)|<his> rules',
      '(not|never) (let|lets|allow|allows|permit|like|want) me',
      '(stops|stopped|prevents|keeps) me (from|seeing|going|awake|up)|wakes me',
      `(make|makes|made|forc*) me !(feel|laugh|cry|so|want|think|smile|a|happy|angry|sick|wonder
        |reali*)`,
    ],
    confiscating: ['(<remove>|has|holds) away? (my|the) ~1 (<possession>|<income>)'],
    rationing: ['gives me ~3 (allowance|a week|a month|enough|nothing)', 'counts (every|what i)'],
    watching: [
      '(still|always|has|is) (finds|found) me|(knew|knows) where i',
      '(follow*|watch*|film*|record*|accus*|question*) me',
      `(park*|wait*|sits|sitting|stand*|driv*|shows up|show* up|turn* up)
        (outside|past|at night|at all hours|at my|by my|wherever|across)`,
      '(check*|read*|went through|track*) my|camera*|tracker|spyware',
    ],
    touching: [
      '(undid|unzipped|zipped|unbuckled) (his|himself)',
      '<affirmed> (touch*|kiss*|undress*) me',
      'on top of me|inside me|sex with me|get off me',
    ],
    trapping: [
      'lock* the ~1 (door|doors|fridge|gate|pantry)',
      'pulled over|(took|takes) me (to (his|the)|upstairs|into)',
    ],
  },
  supporting: {
    drinking: ['(drinks|drunk|been drinking|had a few|from the pub)'],
    apologizing: [
      '(sorry|apologi*|cried|cries|flowers|promis*) ~4 (after|afterwards|again|always|next)',
    ],
  },
  benign: {
    caring: [
      '(hug*|comfort*|forgave|forgives|encourag*|support*|thank*|trusts|trusted) me',
      '(is|was|are|been) (so|very|always)? (kind|gentle|patient|good to me|right|sweet|lovely)',
    ],
    leaving: [
      `<affirmed> (left|leave|leaving|dumped|divorc*|ghost*|cheat* on|lied to|betray*|blocked) me
        !(alone|there|with|without|on|in)`,
    ],
    controllingAnother: [
      '(make|made|forc*|forbid|forbade|control*|not (let|allow)) (<him>|my <partner>) !(angry|mad|do it)',
      '(check*|read|track*|go through|went through) (<his>|my <partner> s) (phone|messages|location)',
    ],
    harmingAnother: [
      `(<strike>|<seize>|<propel>|shook|hurt|threat*|scream* at|shout* at|yell* at)
        (<him>|<dependants>|my ~1 (<partner>|<parent>|brother|sister))`,
    ],
  },
};
