import { IGNORED_CHARACTERS, LETTER_FOLDS } from '@/core/search/characterFolds';
import { SEARCH_SOURCES, type SearchSource } from '@/core/search/searchSources';

type Replacement = readonly [character: string, replacement: string];

const SOURCE_COUNT = SEARCH_SOURCES.length;

// The tokenizer knows Unicode 6.1, and treats every later character, such as an emoji, as a letter.
const SEPARATOR_RANGES = [
  [0x2066, 0x2069],
  [0x20ba, 0x20c0],
  [0x20e3, 0x20e3],
  [0x23f4, 0x23ff],
  [0xfe0e, 0xfe0f],
  [0x1f300, 0x1faff],
] as const;

// Most text is ASCII after these, and then skips the other replacements, each a pass over the text.
const COMMON_REPLACEMENTS: Replacement[] = [
  ["'", ''],
  ['`', ''],
  ['’', ''],
  ['“', ' '],
  ['”', ' '],
];

function listSeparators(): string {
  return SEPARATOR_RANGES.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index))
  ).join('');
}

function buildReplacements(expression: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [character, replacement]) =>
      `replace(${result}, char(${character.charCodeAt(0)}), '${replacement}')`,
    expression
  );
}

function buildFoldedText(expression: string): string {
  const removals = [...IGNORED_CHARACTERS].map((character): Replacement => [character, '']);
  return `iif(octet_length(${expression}) = length(${expression}), ${expression},
    ${buildReplacements(expression, [...removals, ...LETTER_FOLDS])})`;
}

function buildIndexRowId(source: SearchSource): string {
  return `row_id * ${SOURCE_COUNT} + ${SEARCH_SOURCES.indexOf(source)}`;
}

function buildInsert(source: SearchSource, entryCondition: string): string {
  return `INSERT INTO search_rows
    SELECT ${buildIndexRowId(source)}, ${buildReplacements(source, COMMON_REPLACEMENTS)}
    FROM searchable_entries WHERE ${entryCondition} AND ${source} IS NOT NULL;`;
}

function buildReindex(source: SearchSource, entryCondition: string): string {
  return `DELETE FROM search_rows
    WHERE index_row_id = (SELECT ${buildIndexRowId(source)} FROM confessions WHERE ${entryCondition});
  ${buildInsert(source, entryCondition)}`;
}

export const searchMigration = `
CREATE INDEX confessions_by_created_at ON confessions (created_at);

-- A reflection is read from its parts, because reflections.text also holds the disclaimer.
CREATE VIEW searchable_entries AS
SELECT row_id, id, created_at, laid_down_at, text AS entry, laid_down_note AS note,
  (SELECT group_concat(text, ' ') FROM kept_steps WHERE confession_id = confessions.id) AS step,
  (SELECT concat_ws(' ', parts ->> 'opening', parts ->> 'passage', parts ->> 'reference',
      parts ->> 'comment', parts ->> 'step', parts ->> 'prayer')
    FROM reflections WHERE confession_id = confessions.id AND status = 'ready') AS reflection
FROM confessions;

-- Words are not stemmed, because a prefix such as "forgivi" is longer than its stem. Each source
-- has its own row, so adding a reflection needs no secure delete, which rewrites a page per term.
CREATE VIRTUAL TABLE search_index USING fts5 (
  text, detail = none, columnsize = 0,
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*' separators '${listSeparators()}'"
);
INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', 1);
CREATE VIRTUAL TABLE search_terms USING fts5vocab (search_index, instance);

-- Every write to the index goes through the two triggers of this view.
CREATE VIEW search_rows AS SELECT rowid AS index_row_id, text FROM search_index;

CREATE TRIGGER search_row_insert INSTEAD OF INSERT ON search_rows BEGIN
  INSERT INTO search_index (rowid, text) VALUES (new.index_row_id, ${buildFoldedText('new.text')});
END;

-- The key of an index page is a prefix of its first term, and secure-delete leaves that key in
-- place. In the rare case that no remaining term has the prefix, only a rebuild removes it.
CREATE TRIGGER search_row_delete INSTEAD OF DELETE ON search_rows BEGIN
  DELETE FROM search_index WHERE rowid = old.index_row_id;
  INSERT INTO search_index (search_index) SELECT 'rebuild' WHERE EXISTS (
    SELECT 1 FROM (SELECT CAST(substr(term, 2) AS TEXT) AS page_key FROM search_index_idx)
    WHERE page_key <> ''
      AND (old.text LIKE '%' || page_key || '%' OR octet_length(old.text) <> length(old.text))
      AND NOT EXISTS (SELECT 1 FROM search_terms WHERE term BETWEEN page_key AND page_key || x'FF')
  );
END;

CREATE TRIGGER search_entry_insert AFTER INSERT ON confessions BEGIN
  ${buildInsert('entry', 'row_id = new.row_id')}
  ${buildInsert('note', 'row_id = new.row_id')}
END;
CREATE TRIGGER search_entry_update AFTER UPDATE OF text ON confessions
WHEN new.text IS NOT old.text BEGIN
  ${buildReindex('entry', 'row_id = new.row_id')}
END;
CREATE TRIGGER search_note_update AFTER UPDATE OF laid_down_note ON confessions
WHEN new.laid_down_note IS NOT old.laid_down_note BEGIN
  ${buildReindex('note', 'row_id = new.row_id')}
END;
CREATE TRIGGER search_entry_delete AFTER DELETE ON confessions BEGIN
  DELETE FROM search_rows WHERE index_row_id >= old.row_id * ${SOURCE_COUNT}
    AND index_row_id < (old.row_id + 1) * ${SOURCE_COUNT};
END;

CREATE TRIGGER search_reflection_insert AFTER INSERT ON reflections WHEN new.status = 'ready' BEGIN
  ${buildInsert('reflection', 'id = new.confession_id')}
END;
CREATE TRIGGER search_reflection_update AFTER UPDATE OF status, parts ON reflections
WHEN 'ready' IN (old.status, new.status) AND (new.status, new.parts) IS NOT (old.status, old.parts)
BEGIN
  ${buildReindex('reflection', 'id = new.confession_id')}
END;
CREATE TRIGGER search_reflection_delete AFTER DELETE ON reflections WHEN old.status = 'ready' BEGIN
  ${buildReindex('reflection', 'id = old.confession_id')}
END;

CREATE TRIGGER search_step_insert AFTER INSERT ON kept_steps BEGIN
  ${buildReindex('step', 'id = new.confession_id')}
END;
CREATE TRIGGER search_step_update AFTER UPDATE OF text, confession_id ON kept_steps
WHEN (new.text, new.confession_id) IS NOT (old.text, old.confession_id) BEGIN
  ${buildReindex('step', 'id = old.confession_id')}
  ${buildReindex('step', 'id = new.confession_id')}
END;
CREATE TRIGGER search_step_delete AFTER DELETE ON kept_steps BEGIN
  ${buildReindex('step', 'id = old.confession_id')}
END;

${SEARCH_SOURCES.map((source) => buildInsert(source, 'TRUE')).join('\n')}
`;
