import { normalizeText } from '../normalizeText';
import type { WordNode } from './parsePhrase';

/** A bit set of positions in a text. Bit n is the position just before token n. */
export type Positions = bigint;

/** Hermes limits a BigInt to 65,536 bits. No text that the app accepts has this many tokens. */
const MAX_TOKEN_COUNT = 50_000;

/** The positions of the words and punctuation of one text. */
export class WordIndex {
  readonly allPositions: Positions;
  readonly beforeWords: Positions = 0n;
  readonly beforePeriods: Positions = 0n;
  readonly afterCommas: Positions = 0n;
  private readonly positionsByWord = new Map<string, Positions>();
  private readonly positionsByNode = new Map<WordNode, Positions>();

  /** `normalizedText` has the format of `normalizeText`. */
  constructor(normalizedText: string) {
    let position = 1n;
    for (const token of normalizedText.trim().split(' ', MAX_TOKEN_COUNT)) {
      const word = token.endsWith(',') ? token.slice(0, -1) : token;
      if (word === '.') {
        this.beforePeriods |= position;
      } else {
        this.beforeWords |= position;
        this.positionsByWord.set(word, (this.positionsByWord.get(word) ?? 0n) | position);
      }
      position <<= 1n;
      if (word !== token) this.afterCommas |= position;
    }
    this.allPositions = (position << 1n) - 1n;
  }

  /** Returns the position before each word that `node` matches. */
  findWords(node: WordNode): Positions {
    let positions = this.positionsByNode.get(node);
    if (positions === undefined) {
      positions = this.scanWords(node);
      this.positionsByNode.set(node, positions);
    }
    return positions;
  }

  private scanWords({ words, prefixes }: WordNode): Positions {
    // Without prefixes this is an intersection, so the smaller side is the one to iterate.
    const isNodeSmaller = prefixes.length === 0 && words.size < this.positionsByWord.size;
    let positions = 0n;
    for (const word of isNodeSmaller ? words : this.positionsByWord.keys()) {
      if (words.has(word) || prefixes.some((prefix) => word.startsWith(prefix))) {
        positions |= this.positionsByWord.get(word) ?? 0n;
      }
    }
    return positions;
  }
}

export function indexWords(text: string): WordIndex {
  return new WordIndex(normalizeText(text));
}
