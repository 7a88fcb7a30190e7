import { bcv_parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { formatOsisVerse } from '@/core/bible/osis';

import { BIBLE_MODULE, readModuleEntries, readVerseEntries } from '../swordModule';
import type { VerseCorpus } from '../verseCorpus';

/** The verse indexes of one cited verse or range. */
export type Citation = number[];

/** The passages that a work cites together, under one heading or in one note. */
export type CitationGroup = Citation[];

/** A note on the verse `source`. */
export interface VerseNote {
  source: Citation;
  citations: CitationGroup;
}

export interface CitationSources {
  naveSubtopics: CitationGroup[];
  scofieldNotes: VerseNote[];
  translatorNotes: VerseNote[];
}

const OSIS_ATTRIBUTE = /osisRef="(?:Scofield:)?([^"]+)"/g;
const TRANSLATOR_REFERENCE = /<reference>([^<]+)<\/reference>/g;
const NAVE_SUBTOPIC_START = /<lb\/>|<item>/;

const parser = new bcv_parser(english).set_options({ osis_compaction_strategy: 'bcv' });

function findCaptures(markup: string, pattern: RegExp): string[] {
  return [...markup.matchAll(pattern)].map(([, capture = '']) => capture);
}

function parseToOsis(referenceText: string): string[] {
  // Scofield abbreviates Judges as "jud", which the parser reads as Jude.
  parser.parse(referenceText.replace(/\bjud\b/gi, 'Judges'));
  return parser.osis().split(',');
}

function resolveCitations(corpus: VerseCorpus, osisReferences: string[]): CitationGroup {
  return [...new Set(osisReferences)]
    .map(corpus.findVerseIndexes)
    .filter(({ length }) => length > 0);
}

function readVerseNotes(corpus: VerseCorpus, moduleName: string, pattern: RegExp): VerseNote[] {
  return readVerseEntries(moduleName)
    .map((entry) => ({
      source: corpus.findVerseIndexes(formatOsisVerse(entry)),
      citations: resolveCitations(corpus, findCaptures(entry.markup, pattern).flatMap(parseToOsis)),
    }))
    .filter(({ source, citations }) => source.length > 0 && citations.length > 0);
}

export function readCitationSources(corpus: VerseCorpus): CitationSources {
  return {
    naveSubtopics: readModuleEntries('Nave')
      .flatMap(({ markup }) => markup.split(NAVE_SUBTOPIC_START))
      .map((subtopic) => resolveCitations(corpus, findCaptures(subtopic, OSIS_ATTRIBUTE))),
    scofieldNotes: readVerseNotes(corpus, 'Scofield', OSIS_ATTRIBUTE),
    translatorNotes: readVerseNotes(corpus, BIBLE_MODULE, TRANSLATOR_REFERENCE),
  };
}
