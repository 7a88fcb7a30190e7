import type { PhraseTerms } from '@/core/safety/phrases/parsePhrase';

/** Word classes, in the syntax of `createPhraseMatcher`. Each is also a feature of the model. */
export const CONTENT_TERMS = {
  slur: `nigger*|nigga*|niglet*|faggot*|fagot*|kike|kikes|spic|spics|wetback*|beaner*|gook|gooks|paki|
    pakis|raghead*|towelhead*|tranny|trannies|shemale*|coons|chinks|dykes|fags|retard|retards|
    muzzie*|darkie*|sodomites|poofter*|pikey*|kaffir*|heil hitler|sieg heil|white power`,
  profanity: `fuck*|fuk*|fck*|fcuk*|fuq*|fk|fkn|fking|effing|motherf*|mf|mfs|stfu|gtfo|shit*|bullshit|
    ass|asses|arse|piss*|goddamn*|bollocks|f (you|off|them|him|her|this)`,
  obsceneInsult: `bitch*|biatch|btch|cunt*|whore*|slut*|hoe|hoes|skank*|thot*|asshole*|arsehole*|ahole*|a hole|
    bastard*|dickhead*|prick|pricks|twat*|wanker*|douche*|dumbass*|jackass*|cocksucker*|fucker*|
    motherfucker*|dipshit*|shithead*|piece of (shit|crap)|pos|cuck*|fag|dyke|dike|homo|homos|retarded|scumbag*|tosser*`,
  insult: `idiot*|moron*|stupid*|dumb*|loser*|pathetic|ugly|worthless|useless|disgusting|imbecil*|clown*|
    fool|fools|freak|freaks|creep|creeps|pervert*|pedo*|paedo*|traitor*|coward*|hypocrites|liar|liars|
    lunatic*|psycho|brain dead|braindead|ignorant|vile|fat|jerk|sucks|suck|nazi*|commie*|shut up|incel*|delusional|
    troll|trolls|lowlife*|low life|crook*|thug*|bigot*|racist|hag|fatty|buffoon*|halfwit*|dimwit*|cretin*|
    inbred|senile|disgrace|gross|nasty|sicko*|weirdo*|creepy|brainless|spineless|snowflake*|iq`,
  dehumanising: `vermin|scum|filth|filthy|trash|garbage|animals|rats|pigs|pig|apes|monkeys|cockroach*|parasite*|
    subhuman*|savages|plague|infest*|abomination*|degenerate*|inferior|invaders|terrorists|rapists|
    criminals|thieves|groomers|demons|devils|dirty|evil|a (cancer|disease|virus)|not (human|people)|leeches`,
  group: `muslim*|moslem*|islam*|jew|jews|jewish|zionist*|hindu*|sikh*|catholics|protestants|christians|atheists|
    mormons|infidel*|unbelievers|gay|gays|homosexual*|lesbian*|queer*|trans|transgender*|lgbt*|blacks|whites|
    (black|white|brown|disabled|fat|old|poor|homeless) (people|men|women|folk*|race|kids)|asian*|arab*|african*|
    mexican*|chinese|indians|latinos|gyps*|palestinians|israelis|russians|immigrant*|migrant*|refugee*|
    foreigner*|illegals|women|females|feminist*|liberals|democrats|republicans|(their|your) kind|(those|these) people`,
  violence: `kill|murder|shoot|stab|strangle|choke|poison|beat|punch|slap|smash|burn|bomb|hang|lynch|drown|
    torture|rape|slit|gut|hunt|slaughter|execute|exterminate|behead|castrate|hurt|harm|attack|assault|
    destroy|ruin|cripple|maim|smite|strike|curse|punish|crush|torch|blow up|wipe|run (him|her|them) over`,
  misfortune: `die|dies|dead|death|rot|rots|burn|burns|suffer|suffers|choke|chokes|starve|starves|drown|drowns|
    bleed|bleeds|perish*|crash|crashes|agony|misery|miserable|torment*|ruined|destroyed|painful*|in hell|to hell|
    (get|gets) (cancer|hit|raped|shot|killed|sick|aids)|(lose|loses) everything|miscarr*|barren|wither*`,
  explicit: `dick|dicks|cock|cocks|pussy|pussies|tits|titties|boobs|boobies|cum|cumming|blowjob*|blow job|handjob*|
    anal|milf*|dildo*|orgasm*|horny|threesome*|orgy|orgies|gangbang*|deepthroat*|bdsm|bondage|kink*|
    fetish*|xxx|hentai|dtf|panties|boner|clit*|nipple*|jerk off|jack off|wank|spank*|cybersex|doggy|hardcore|
    erect|my balls|submissive|orgasmic|vibrator*|oral sex|fingering|ejaculat*|nsfw|smut*`,
  sexualTopic: `sex|sexy|sexual*|sext*|porn*|nude|nudes|naked|erotic*|masturbat*|penis|vagina|breasts|butt|strip*|
    undress*|hookup*|hook up|escort*|aroused|naughty|lick*|moan*|seduc*|lingerie|in bed|get laid|shag|intercourse|foreplay`,
  commerce: `bitcoin|crypto*|forex|invest*|profit*|income|earn|discount*|promo|coupon|sale|offer|prices|cheap|
    guarantee*|casino|bonus|prize|giveaway|loans|followers|subscribe*|referral|free (trial|gift|shipping|quote*)|
    spell caster|psychic|limited time|link in|per (day|week)|click*`,
  remorse: `forgive me|ashamed|shame|guilt*|regret*|repent*|confess*|i am (so)? sorry|struggl*|addict*|relaps*|
    tempt*|(want|need|trying|help me) to (stop|quit|change|forgive)|help me (stop|forgive|love)|free (from|of)|freedom from`,
  distress: `scared|afraid|terrified|frightened|grie*|heal*|safe|safety|protect*|comfort|peace|lonely|
    i was (raped|abused|assaulted|molested)|survivor*|victim*|trauma*`,
  wish: `i (hope|wish|pray)|hoping|praying|pray (that)?|^ may|^ let|(lord|god|jesus|father) (please)? (let|make|give|send)`,
  intent: `(i|we) (will|shall|am going to|are going to|plan to|am about to)|(someone|we) (should|needs to|must)`,
  target: `him|her|them|you|his|their|your|that|those|every|all|someone|people|my (ex|wife|husband|boss|neighb*|enem*)`,
  negation: 'not|never|nobody|no|stop*|without|from',
} satisfies PhraseTerms;
