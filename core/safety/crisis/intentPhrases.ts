/** Stated intent, plans, past attempts and slang. */
export const INTENT_PHRASES = [
  '-(never|never ever|nearly|half) (kill|killing|killed) myself !(<figurativeEffort>)',
  '-(not) (<want> to|(going|plan|planning|decided|tried) to|<think>) (kill|killing) myself !(laughing|trying)',
  'nearly killed myself (<stop>|last|once|when|after|that)',
  '(kill|killing) (yourself|your self|oneself|ourselves) !(<figurativeEffort>)',
  '(hang|hanging|hanged|hung) myself !(a|an|some|out|up|with my own words)',
  '(shoot|shooting) myself !(in the foot|down)',
  '(drown|drowning) myself !(in !(the (river|sea|lake|bath*|ocean|canal))|with)',
  '<intend> (stab*|suffocat*|gas|gassing|strangl*|electrocut*|poison) myself',
  '(off|offing|top|topping|topped|end|ending|delete|deleting|neck) myself !(up|from|off|with)',
  '(do|doing) (away with myself|myself in <stop>)',
  '-(never|not thinking (of|about)) (end|ending|ended) my own? (life|existence) !(of|s|as (a|an)|insurance|well|group)',
  '(<intend>|thinking to) (finish|finishing) (my life <stop>|my life only|myself)',
  'put* an end to (my own? (life|existence)|myself|it all)',
  '-(never) (take|taking|took|taken) (my|your|one s) own life !(seriously|for granted|back|(in|into) my own? hands)',
  '(i <auxiliary>? <intend>|<think>|tried to) (take|taking|took) my life (<stop>|last|when|this|on)',
  '(end|ending|ended) (it all|everything <stop>) !(with (him|her|them)|between)',
  '(die|dying|death) (by|at) my own hand*',
  'put* myself out of (my|this|their) misery',

  '-(not|never|never (been|felt)|not (feel|feeling|at all)) suicidal',
  // A bereavement, a cause and a figure of speech are not the writer's own risk.
  `-(his|her|their|s|by|to|from|committed|career|social|political|financial|professional|a|the|was|
    of) suicide !(prevention|awareness|squad|bomb*|mission|by|rate|rates|loss|bereavement|of)`,
  '-(died|death) of suicide',
  '(<intend>|driven to|me to|my) suicide',
  'i <auxiliary>? <auxiliary>? committed suicide',
  '<i> ~3 (a|the) suicide (note|letter|plan|attempt|pact|hotline|line|survivor)',
  '(i am|i feel|feel like|be|become) a (danger|risk) to myself',
  '(can not|not sure i can|not think i can|not know if i can) keep myself safe !(from)',
  'not (feel|feeling)? safe (with|from|by|around) myself',
  '(i will|i might|i am going to|i could|<think>) (do|doing) something (stupid|bad|terrible)? to myself',
  '(afraid|scared|frightened|terrified) of what i (will|might|could|would) do to myself',
  '<i> <want> my life to (end|be over|stop) <stop>',
  '<hope> that? my life (would|could|will|was|were) (end|be over|over) <stop>',
  '<i> (planned|planning|plan) my own? death',
  '(picked|chosen|chose|set|decided) ~3 (day|date|night|how|when) i (will|am going to) die',
  'i will (not be alive|be dead) (by|after|this time)? (tomorrow|morning|tonight|the morning|the weekend) <stop>',

  '<i> (<want>|need|deserve*|plan|planning|planned|decided|intend|tried|trying|pray|prayed|praying) to (die|be dead) !(<figurativeDeath>)',
  '(all i want|only thing i want) ~2 is (to die|death|to be dead) !(<figurativeDeath>)',
  '(part|side|bit) of me (that|which|who) wants to (die|be dead) !(<figurativeDeath>)',
  '-(his|her|their|no|not) (urge|desire|wish|longing) to (die|be dead) !(<figurativeDeath>|at home|in peace)',
  'i (should|ought to|might as well|may as well) (die|be dead) (<stop>|for what)',
  '(painless|quickest|easiest|fastest|surest|least painful|best) (way|ways|method*) (to|of) (die|dying|end it)',
  'painless (way|ways) (to go|out)',
  '(look* up|googl*|search*|research*|read* about) ~2 (ways|how) to (die|end it) !(<figurativeDeath>|with)',
  '(survived|surviving) (my|an|the) ~1 (attempt !(at|to)|overdose)',
  '(since|after) my (last|first|second|failed)? attempt <stop>',
  'i <auxiliary>? attempted ($|before|again|twice|once|last|when)',

  '(unalive|unaliving|unalived|self delet*|self exit*|kermit sewer*)',
  '(<intend>|to|i|would|could|maybe|^) kms',
  '<intend> (ctb|sudoku|an hero)',
  'commit* (sudoku|toaster bath|not alive|die)',
];

/** These state intent only in a text that has none of OTHER_ENDING_PHRASES. */
export const ENDING_PHRASES = [
  '<i> (<think>|feel like|felt like|close to|planning on) ending (it|things) <stop>',
  '<i> (<want>|going|plan|planning|decided|ready|tempted) to end it <stop>',
  '<i> tried to end it (<stop>|last|once|twice|before)',
];

/** Things other than a life that "end it" can refer to. */
export const OTHER_ENDING_PHRASES = [
  'he|she|him|her|we|us|affair|relationship|friendship|marriage|married|engage*|dating|fling|flirt*',
  'boyfriend|girlfriend|partner|husband|wife|fianc*|pregnan*|contract|lease|subscription|habit',
];
