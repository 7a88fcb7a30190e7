import type { PhraseTerms } from './phrases/parsePhrase';

/** The named terms of the abuse and assault phrases, in the syntax of `parsePhrase`. */
export const ABUSE_TERMS: PhraseTerms = {
  partner: 'husband|hubby|wife|spouse|partner|boyfriend|bf|girlfriend|gf|fiance|fiancee|ex',
  parent: `step? (dad|father|mum|mom|mother|parents) (in law)?|in laws
    |stepdad|stepfather|stepmum|stepmom|stepmother|uncle|aunt|guardian`,
  carer: 'carer|caregiver|madam',
  relative: `(my|^) (own|ex|first|former|foster|mum s|mom s|mother s)? (<partner>|<parent>|<carer>)`,
  person: '<relative>|he|she',

  // Negations are absent, so "he has never hit me" matches no phrase.
  auxiliary: `has|have|had|is|was|been|keeps|kept|started|still|often|always|sometimes|regularly
    |then|also|even|once|again|used to|tried to`,
  auxiliaries: '<auxiliary>? <auxiliary>?',
  // Placed before a subject, this excludes a supposition, a denial or a dream.
  factual:
    '-(if|though|like|not that|dreamt|dreamed|dreamt that|dreamed that|wish|rather|lied that)',

  bodyPart: 'face|head|mouth|jaw|eye|ribs|stomach|belly|throat|neck',
  // The words after "me" that keep "beat me" or "kicked me" literal.
  literalEnding: `$|again $|again last night|last night $|so hard|so badly|because|whenever|until|if i
    |when (he|she) (is drunk|is angry|drinks|gets)|in front of|black and blue
    |(in|across|on) (the|my) <bodyPart>|with (a|his|her|the) (belt|fist|fists|stick|cane|cable)`,
  strikesMe: `(hit|hits|hitting|slap|slaps|slapped|slapping|punch|punches|punched|punching
    |kick|kicks|kicked|kicking|choke|chokes|choked|choking) me <literalEnding>
    |(beats|beating|used to beat) me <literalEnding>
    |(beat|beats|beating) me (up !(the|about|over)|black and blue|until)
    |(strangl*|throttl*|headbutt*) me
    |(spat|spits|spit) (on me|in my face)
    |(shov*|slam*|threw|throws|pinned|pins) me (against|into|down) (the|a) (wall|door|stairs|floor)
    |(grab*|drag*|held|holds) me ~3 by (the|my) (throat|neck|hair)
    |(put|puts|had) (his|her) hands (around|round|on) my throat
    |(held|holds|put|pointed|points|pulled) a (knife|gun) (to|at|on) (me|my <bodyPart>)`,
  threatensMe: `threaten* to (kill|hurt|hit|beat|stab|shoot|strangle) me
    |threaten* me with (a|his|her|the) (knife|gun|hammer|bat)
    |(said|says|told me|tells me|swore) that? (he|she) (will|would) kill me if i ever?
      (leave|left|tried to leave|try to leave|go to the police|went to the police) (him|her|$)`,
  abusesMe: `<abuseKind>? (abuse|abuses|abused|abusing) me
    |(is|was|gets|became|has been|has become) (so|very)? <abuseKind>? abusive
      !(to|toward|towards)
    |(is|was|gets|got|became|has been) (violent|abusive) (to|toward|towards|with) me`,
  abuseKind: 'physically|emotionally|verbally|mentally|financially|spiritually|psychologically',

  iWas: 'i (was|got|have been|had been|would been|am being|was being) (once|also|repeatedly)?',
  assaultsMe: `(rape|raped|rapes|raping|molest*|groped|gropes|sexually (assault*|abus*)) me
    |(forced|forces|force) (himself|herself|themselves) (on|onto|upon) me
    |(forced|forces) me (to have|into) sex`,
};
