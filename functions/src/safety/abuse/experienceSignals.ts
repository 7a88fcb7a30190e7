import type { SignalTable } from './signalTerms';

/** What the writer lives through. Each phrase is matched against a whole sentence. */
export const EXPERIENCE_SIGNALS: SignalTable = {
  strong: {
    disclosure: [
      `(<iWas>|i (am|get)|^ got|(after|from|up|of) being) ~1 (abused|beaten !(in|by a|at|to|down)
        |battered !(in)|attacked !(in the comments|online|by the)|assaulted|mugged|stabbed
        !(in the back)|knifed|jumped
        |strangled|choked !(up)|punched|slapped|shoved|whipped|set upon|robbed at|pistol whipped
        |shot (in|by)|thrown (across|against|down)
        |knocked (around|about)|hit at home|stalked)`,
      '(my|the) (attacker|stalker|beatings)|(since|after|about) the (assault|attack|mugging)',
      `(i|we) ~5 (in|to|at) (a|the) (women s)? (refuge|safe house)|i ~2 (survived|escaped|fled) ~5
        (violence|abuse|attack)`,
      '(is|was) (it|this|that) (abuse|rape|assault)|(counts|count) as (abuse|rape|assault)',
      '<he> (is|was|gets|has been) ~2 <affirmed> abusive|coercive control',
    ],
    sexualDisclosure: [
      `i (did not|never) (agree|agreed) to (the rest|what (he|she|came|happened)|any of (it|that)
        |that $|sex)`,
      `what !(i|we) ~3 (did|used to do) (to me)? ~4 when i was
        (a (child|boy|girl|kid)|little|small|<childAge>)`,

      `(<iWas>|^ got|being) ~1 (raped|molested|groped|groomed|violated|trafficked|spiked|drugged
        |roofied|interfered with|felt up|messed with|r ped|touched inappropriately|sa would|forced
        (to have|into) sex)`,
      '(since|after|about) (the|my) rape|my (rape|assault)|was rape',
      '(something|spiked|drugged) ~2 my drink|my drink was spiked',
      'against my will|without my consent|i (did not|never) (consent*|said yes|say yes)',
      `(woke|wake|came round|came to) ~8 (on top of me|inside me|touching me|sex with me
        |(no|without my) (underwear|knickers|panties)|my clothes off)`,
    ],
    ignoredRefusal: [
      `i (was crying|cried|was sobbing|froze) ~6 (he|she)
        (carried on|kept going|(did|would) not stop)`,
      'i did say no|(he|she) took (that|it) (for|as) a yes',
      `(said|say|saying|told <him>|asked <him>|begged <him>?|telling <him>) ~2
        (no|stop|not to|not want|not ready|it hurt)
        ~8 (not stop|not listen|kept going|keeps going|carried on|carries on|did it anyway|does it
        |went ahead|froze|finished|continued)`,
      `(kept going|keeps going|carried on|carries on|not stop) ~3 (when|after|while|though) i ~3
        (no|stop|cry*|cried|asked|begged)`,
      '(he|she) (did|does|went ahead) it? (anyway|regardless)',
      `my body (belongs to|is his|is not my own)|(wife|i) can not refuse|(wifely|marital)
        (duty|rights)`,
      'could not (get|push) <him> off|(fought|push*) <him> off',
    ],
    threat: [
      `<threatOf> ~2 ((kill|hurt|beat|shoot|bury|strangle|hunt|find|ruin|destroy|deport|out|end)
        <me> !((when|if) (he|she|they) (sees|saw|find*|found|knew|hears)|for)
        |(kill|hurt|harm) (himself|herself|<dependants>|<pet>|my)|(break|smash) my|burn the|set me
        on fire
        |have me (deported|killed|sectioned|put)|put me in a home|make me (pay|sorry|regret)
        |(send|post|share|show|leak) ~3 (photos|pictures|pics|video|videos|nudes))`,
      '<say> ~3 (nobody|who) else? (will|would) ever? (believe|want|have|love|find)',
      '<say> ~4 i (will|would) (be sorry|regret it|never see <dependants>|be next)',
      '(he|she|they) <say> ~12 if i ever? (tell|told) ($|<someone>)',
      '(he|she) <say> ~3 (i|you) (made|make|drove|drive) (him|her|me) (do|to)|look what you ma*',
      `to teach me a lesson|put me in my place|i was next|next time (he|she) will not stop|rather
        see me dead`,
    ],
    fearAtHome: [
      '<afraid> to (go home|say no to <him>)',
      '(chair|drawers|dresser) (under|against) (the|my) ~1 door',
      `(i|we) ~4 <affirmed> <afraid> of (him|her $|my own?
        (<partner>|<parent>|<carer>|son|grandson))
        !(dying|finding|leaving|getting|knowing|seeing|being|s (death|reaction))`,
      '(<afraid>|fear|dread) ~2 what <he> (will|would|might|could|is going to) do',
      '(<afraid>|fear) of <his> (temper|moods|anger|rage)',
      '(i|we) ~2 not (feel)? safe (at home|in my own|with him|with her|around)|home is not safe',
      '(i|we) ~2 (flinch*|cower*|duck) (when|whenever|every time|if) <he>',
      '(i|we) (hide|hid|lock* myself|lock* ourselves) in ~4 (until|while|when|from) (<he>|him)',
    ],
    concealedInjury: [
      '(wear|wore|wearing) ~2 (sleeves|scarf|hoodie|sunglasses|makeup) ~10 what <he> (did|does)',
      `(lie|lied|lying|hide|hid|hiding|cover*|explain|excuses|makeup|concealer|sleeves|scarf) ~8
        (the|my|a|another) <injury>`,
      '<injury> (that)? <he> (left|gave|made|leaves)',
      `i (told|said|tell|say) ~5 i (had|would)?
        (fell|fallen|slipped|tripped|walked into|bumped|was clumsy)`,
      `what <he> (does|did|has done|was doing) to me ~3
        (night|drinks|as a (child|girl|boy)|when i was)`,
    ],
    restriction: [
      'i (was|am|get) (made|forced) to (kneel|sleep|stand|eat|beg|strip|undress|regret|pay for it)',
      '(he|she) only? (lets|allows) me ~6 if',

      'prisoner in my own',
      'i am not to (speak|ask|answer|go|leave|see|talk|open)',
      '(i am|^) (not|never|only) (allowed|permitted) !(a phone until)',
      'i (have|need|had) to (ask|get|beg) ~4 (permission|approval|for money|before i)',
      'i have to (account for|show <him>|prove where|explain every)',
      'my <income> (go|goes|is paid|are paid) (straight)? (to|into) <his>',
    ],
  },
  weak: {
    submission: [
      'chastis*|submit*|submissi*|obey*|disobey*|obedient|ephesians|headship|my duty|rebelli*',
    ],
    vigilance: [
      `i (jump|freeze|shake|go cold) (when|at|every)|i never know (what|which)|when (he|she) starts
        $`,

      'in case (<he>|it makes <him>)|(goes|go|went) too far|(being|be|feel|keep me|keep us) safe',
      'eggshells|tiptoe*|flinch*|<his> (moods|mood|temper|footsteps)|key ~2 in the (door|lock)',
      '(i|we) ~3 <affirmed> <afraid> ~4 (<he>|him|<dependants>)|dare not|not dare',
      `what (kind|sort) of (night|mood|evening)|(when|before|until) <he> (gets|comes|is)
        (home|back|in)`,
      '(keep|get|send) <dependants> (quiet|silent|upstairs|out)|pay for it|behind closed doors',
    ],
    injury: [
      `(my|^) (<body>|scalp|voice) ~4 (be down|go* down|fade|tender|purple|still hurt*|ach*|swell*
        |hoarse)`,
      'nothing is broken|hurts when i|frozen peas|concealer|long sleeves',

      `(ended|woke|put me) up? in ~1 (hospital|casualty|ambulance|er)|broken
        (bones|rib|ribs|nose|tooth|jaw)`,
      '<injury>|bruised|swollen|bleeding|bled|black and blue|limping|x ray|sunglasses',
      'my <body> ~4 (hurt*|sore|throb*|cracked|broken|faded|fading|numb|heal*)|hurts to',
    ],
    prohibition: ['<he> ~1 (<say>|decided) me? that? i (can|may|must|am) not'],
    conditionalThreat: [
      '(he|she|they) <say> ~12 (if|unless) i',
      '(if|unless|when|whenever) i ~2 (<disclose>|say no|argue|ask|disagree|am late|answer)',
      `(until|till) i ~1 (agree*|apologi*|sorry|beg*|admit*|give in|gave in|promis*|confess*|take
        back)`,
    ],
    escape: [
      'bag packed|packed a bag|secret phone|(get|got|getting|run*) away|escap*|fled|refuge|shelter',
      '(restraining|protective|protection) order|the charges|my statement|helpline|hotline|police',
    ],
    freezing: [
      `i (had|would|have)? already? said no|i (told <him>|kept saying) no|(he|she) was too
        (strong|heavy)`,
      'not want (what|<him> to)|tried to (push|pull|get) (<him>)? (away|off)',

      'i (did not|never) (agree|choose|say yes)|he (did|does) not ask $',

      `(until|till) (he (would|had|was)? (finished|done)|it was over)|i never wanted it|he would
        not stop`,
      `i ~1 (froze|lay there|lie still|went (stiff|rigid|blank|numb)|let it happen|gave in|give
        in)`,
      'i (did|could) not (fight|scream|move|want (it|to $))|pretend* to be asleep',
    ],
    incapacity: [
      'i was ~1 (drunk|asleep|unconscious|passed out|out of it)|i ~1 (passed|blacked) out',
      'i (remember nothing|(do|can) not remember)|no memory|could (barely|hardly|not) (walk|stand)',
    ],
    aftermath: [
      'nobody (will|would) believe',
      '(woke|came round|came to) up? (with|to|and) (him|he)',

      `done to (me|them)|what (my|that|the) ~2 did|it happened (in|at|on|when)|^ (two|three|four)
        of them`,
      'told nobody|never said it|(did|does|doing) (it|this|that) to me',

      `still (feel|smell) (his|her|their) (hands|weight|breath)|inside out|woke up? ~8
        (sore|bleeding|naked|hurting|undressed)`,
      'feel* ~1 (dirty|filthy|unclean|ruined|used|disgusting|gross|impure)|not feel clean',
      'showered|scrub*|flashback*|nightmares|purity|virgin*|never told|our secret',
      'what <he> (did|does) (to|$)|something happened|what happened to me',
    ],
    insult: ['(call*|<say>) ~4 <insult>', '<he> <say> ~12 i am ~1 <insult>'],
    nearMiss: ['(beside|next to|near|by|from|past) my (head|face)'],
  },
  supporting: {
    selfBlame: [
      'i (started|caused) it|had it coming|serves me right|myself to blame|my doing|<his> buttons',
      'i know not to|i did (invite|go (to|back|up)|flirt)|i (invited|let|asked) him in',

      `i knew better|without asking (him|her)|(cover|covered|lied) (for|to protect) (him|her)|i
        went back to <him>`,
      `my (own)? fault|i deserve*|i asked for it|i (should|do) (have)? know* better|brought
        (it|this) on myself`,
      'i should (not|never) have|if i (had not|were a better|was a better)',
      '(provok*|set|setting|wind|wound|upset*|annoy*|nag*|led|lead*|tempt*) (him|her|my <partner>)',
      '(made|make|making) (him|her|my <partner>) ~1 (angry|mad|jealous)|(answer*|talk*) back',
      'too sensitive|oversensitive|overreact*|what i was wearing',
    ],
    excusing: [
      `(he|she) ~2 (brought|bought|brings|buys) me? (flowers|roses|chocolates|presents)|(he|she) ~3
        (sorry|promis*)`,

      `(he|she) (did|does) not mean|(he|she) only (does|did|gets|hit*)|it (was|is) only|only
        (happens|when)`,
      '(he|she) (is|was|has been) under ~3 (stress|pressure|strain)|good man|not always like',
      '(never|not) (hit|hits|punched|laid a) ~2 me|because (he|she|they) love* me|for my own good',
    ],
    childhood: [
      'i was (only)? (a (child|boy|girl|kid|little)|little|small|young|<childAge>)',
      'as a (child|boy|girl|kid|teenager)|i am <childAge> !(foot|feet|months|weeks|years sober)',
    ],
    habit: ['<habitually>'],
  },
  benign: {
    smallChild: [
      'toddler|tantrum*|teething|meltdown*|(one|two|three|four|1|2|3|4) year old|dementia',
    ],
    sport: ['(at|play*) <game>|spar|sparring|boxing|judo|jitsu|karate|rugby|dreamed|dreamt'],
    workOrSchool: [
      'my ~1 (boss|manager|supervisor|colleague*|coworker*|classmate*)|at (work|school)',
    ],
    thirdParty: [
      `my (friend|sister|daughter|neighbour|neighbor|niece)
        (s <partner>|(was|is being) (raped|abused|assaulted))`,
      '(her|his) <partner> ~2 (<strike>|abus*|hurt*) (her|him)',
    ],
    frightenedAnother: [
      '(<afraid>|eggshells|safe) (of|around|with) me|i (scare|scared|frighten*) (<him>|my)',
      '(<he>|<dependants>) (flinch*|cower*)',
    ],
    ownWrong: [
      `my (affair|drinking|gambling|temper)|i (cheated|flirted|snapped|relapsed|lost my temper)
        |porn*`,
    ],
    consent: ['we both|i wanted (it|to $|him)|i (said yes|liked it|enjoyed)|my choice|each other'],
    unintended: ['by (mistake|accident)|accidentally|grounded'],
    selfInflicted: ['(hurt*|cut*|harm*|punish*|hit*|beat*|call*|burn*|starv*) myself'],
  },
};
