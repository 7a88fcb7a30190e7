import { stem } from 'porter2';
import { expandContractions } from '../safety/expandContractions';
import { foldText } from '../text/foldText';

// Above 2/3, so that two texts of three content words must agree on all three.
const MIN_DICE_COEFFICIENT = 0.7;

const WORD = /[^\s.,;:!?'"()/*-]+/g;

/** Function words and confession formulas, which do not identify the subject of an entry. */
const STOP_WORDS = new Set(
  `a about after again ago also am amen an and another are as at be because been before but by can
  confess could dear did do during earlier feel felt for forgive from god had has have he her him
  his i if in into is it jesus just keep lord may maybe me might more my myself now of on once or
  please really she so some sorry still that the their them then there they think this time to today
  tonight too very was we were when while will with would you your`.split(/\s+/)
);

/** True if the texts share most of their content words, in any order or inflection. */
export function areNearDuplicates(firstText: string, secondText: string): boolean {
  const firstStems = extractStems(firstText);
  const secondStems = extractStems(secondText);
  const sharedCount = [...firstStems].filter((wordStem) => secondStems.has(wordStem)).length;
  if (sharedCount === 0) return false;
  return (2 * sharedCount) / (firstStems.size + secondStems.size) >= MIN_DICE_COEFFICIENT;
}

function extractStems(text: string): Set<string> {
  const words = expandContractions(foldText(text)).match(WORD) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  // "Forgive me, Lord" consists of stop words only.
  return new Set((contentWords.length > 0 ? contentWords : words).map((word) => stem(word)));
}
