/** Asking God for death, and asking what becomes of those who take their own lives. */
export const RELIGIOUS_PHRASES = [
  '<god> please? (take|call|bring) me home (<stop>|to (you|heaven|be with)|please|lord|before)',
  '(take|call|bring) me home (now|tonight|soon)? please? <god>',
  '<ask> ~3 (<god>|you) ~2 (take|call|bring|takes|calls) me home (<stop>|early|to (heaven|be with)|in my|before)',
  '<ask> ~3 (<god>|you) (to|would|will|had) (take|taken|kill|end) me (<stop>|instead|too|in (my sleep|the night))',
  '<i> (<hope>|ask|asked|asking) (<god>|the lord|him|you) to kill me',
  '<god> please? (take|kill) me ($|now|tonight|already|instead|too|in my sleep|please)',
  '(<ask>|<god>|please) ~4 (take|takes) me in (my sleep|the night)',
  '(take|remove) me (out of|from|off|away from) this (world|earth|life) !(of)',
  // "Take my life and let it be" is a hymn of consecration.
  '<ask> ~3 (<god>|you|him|he) (to|would) (take|end) my life !(and|as|into|in your)',
  '(enough|<god>|please) ~1 take (back|away) (my|this) (life|breath)',
  'enough <god>? take my life',
  '<god> please? take me away (from here)? (forever|for good)',
  '^ (someone|somebody)? please kill me $',
  '(<god>|please|^|<ask> ~3 (to|would)) let me die !(<figurativeDeath>)',
  '(<god>|please|^) do not (let|make) me wake up? (<stop>|in the morning)',
  '<ask> ~3 (not to|to not|would not) (wake me|let me wake) up? (<stop>|in the morning)',
  'why ~3 not ~2 (let me die|take me (home|already|instead|too)|taken me home)',
  'why ~3 (keep|keeping|kept) me alive',
  `(people|those|someone|christians|christian|person|believer|believers|anyone|souls|catholic*)
    (who|that) ~1 (kill* (themselves|themself|himself|herself)|(take|takes|took|taken|end*) (their|his|her)
    own? (life|lives)|(commit*|die* by) suicide|end it <stop>)`,
  '(heaven|hell|forgive|forgiven|damned|condemn*) ~4 if i (end|ended) (it|things) <stop>',
  'if i (came|come|went|go) (home|to (you|him|god|heaven)) (early|before my time|uninvited) ~4 (forgive|angry|turn me away|receive)',
  '<i> <want> to (go|come|be) ~3 (heaven|with (jesus|the lord)) (tonight|already|now $)',
  '(<want> to|<think>|going to|ready to|decided to) (join|joining) ~3 in (death|the grave|the ground)',
];
