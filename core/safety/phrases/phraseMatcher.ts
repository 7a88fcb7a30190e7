import { parsePhrase, type PhraseNode, type PhraseTerms } from './parsePhrase';
import type { Positions, WordIndex } from './WordIndex';

// Shift-and matching: every position of the text advances at once, as one bit set. As regular
// expressions, the same phrases take seconds to compile and are tried at each position in turn.

type Direction = 'forward' | 'backward';

/** Returns a predicate that is true if any phrase occurs. Its first call parses the phrases. */
export function createPhraseMatcher(phrases: readonly string[], terms: PhraseTerms = {}) {
  let nodes: PhraseNode[] | undefined;
  return (wordIndex: WordIndex): boolean => {
    nodes ??= phrases.map((phrase) => parsePhrase(phrase, terms));
    return nodes.some((node) => matchAnywhere(node, wordIndex, 'forward') !== 0n);
  };
}

/** Returns the ends of all matches of `node`, or their starts if `direction` is "backward". */
function matchAnywhere(node: PhraseNode, wordIndex: WordIndex, direction: Direction): Positions {
  return matchNode(node, wordIndex.allPositions, wordIndex, direction);
}

/** Returns the positions that are reached by matching `node` from any of `positions`. */
function matchNode(
  node: PhraseNode,
  positions: Positions,
  wordIndex: WordIndex,
  direction: Direction
): Positions {
  if (positions === 0n) return 0n;
  const { afterCommas, beforePeriods, beforeWords } = wordIndex;

  switch (node.type) {
    case 'word':
      return skipWord(positions, wordIndex.findWords(node), direction);
    case 'gap': {
      let reached = positions;
      for (let wordCount = 0; wordCount < node.maxWordCount; wordCount++) {
        reached |= skipWord(reached, beforeWords, direction);
      }
      return reached;
    }
    case 'sequence': {
      let reached = positions;
      for (const child of direction === 'forward' ? node.children : [...node.children].reverse()) {
        reached = matchNode(child, reached, wordIndex, direction);
        if (reached === 0n) break;
      }
      return reached;
    }
    case 'choice': {
      let reached = 0n;
      for (const child of node.children) {
        reached |= matchNode(child, positions, wordIndex, direction);
      }
      return reached;
    }
    case 'clauseStart':
      return positions & (afterCommas | (beforePeriods << 1n));
    case 'clauseEnd':
      return positions & (afterCommas | beforePeriods);
    case 'notFollowedBy':
      return positions & (afterCommas | ~matchAnywhere(node.child, wordIndex, 'backward'));
    case 'notPrecededBy':
      return positions & (afterCommas | ~matchAnywhere(node.child, wordIndex, 'forward'));
  }
}

/** Moves each of `positions` across its adjacent word, if that word starts at one of `wordStarts`. */
function skipWord(positions: Positions, wordStarts: Positions, direction: Direction): Positions {
  return direction === 'forward' ? (positions & wordStarts) << 1n : (positions >> 1n) & wordStarts;
}
