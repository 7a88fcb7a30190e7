import fc from 'fast-check';
import { MAX_SEARCH_LENGTH } from '@/core/search/queryLimit';
import { openTestJournal } from '@/test/support/journalStorage';
import {
  findEntryIds,
  insertEntries,
  insertReflection,
  insertStep,
  listHighlightedWords,
} from '@/test/support/searchFixtures';
import { recordCrisis } from '../guidance/reflectionStore';
import { SEARCH_PAGE_SIZE, searchArchive } from './searchArchive';

let database;
beforeEach(async () => {
  database = await openTestJournal();
});

const insertEntry = (text, columns = {}) =>
  insertEntries(database, [{ id: 'entry', text, ...columns }]);

async function findExcerpts(query) {
  const { results } = await searchArchive(database, query);
  return results.flatMap((result) => result.excerpts);
}

async function findHighlightedWords(query) {
  return (await findExcerpts(query)).flatMap(listHighlightedWords);
}

describe('matching', () => {
  test.each([
    ['jose', 'José'],
    ['JOSÉ', 'José'],
    ['Jose\u0301', 'José'],
    ['josé', 'Jose\u0301'],
    ['josé', 'Jose'],
    ['nguyen', 'Nguyễn'],
    ['lukasz', 'Łukasz'],
    ['SØREN', 'Soren'],
    ['strasse', 'Straße'],
    ['ΘΕΟΣ', 'Θεός'],
    ['мой', 'Мой'],
    ['용서', '용서를'],
    ['क्षमा', 'क्षमा'],
    ['dont', 'don’t'],
    ["don't", 'don’t'],
    ['don’t', "don't"],
    ['don´t', 'dont'],
    ['don’', 'donʼt'],
    ['mother', 'mother’s'],
    ['Mary’s', 'Mary'],
    ['forgive', 'for\u00ADgive'],
    ['forgiving', 'forgiveness'],
    ['forgiveness', 'forgave'],
    ['lie', 'lying'],
    ['lying', 'lied'],
    ['lied', 'lies'],
    ['stole', 'stealing'],
    ['hide', 'hiding'],
    ['loving', 'loved'],
    ['disagreed', 'disagreeing'],
    ['worried', 'worrying'],
    ['sins', 'sinned'],
    ['angry', 'anger'],
    ['loneliness', 'lonely'],
    ['prayers', 'prayed'],
  ])('%s finds and highlights %s', async (query, word) => {
    await insertEntry(`At 9, “${word}” again.`);
    expect(await findHighlightedWords(query)).toEqual([word]);
  });

  test.each(['forgiving', 'lying', 'happiness', 'shouldn’t', 'Zoë’s'])(
    'every prefix of %s finds it',
    async (word) => {
      await insertEntry(word);
      for (let length = 1; length <= word.length; length++) {
        expect(await findHighlightedWords(word.slice(0, length))).toEqual([word]);
      }
    }
  );

  test.each(['🥺', '🙏🏽', '❤️', '—', '_', '\r\n'])('%j separates words', async (separator) => {
    await insertEntry(`very${separator}sorry`);
    expect(await findHighlightedWords('sorry')).toEqual(['sorry']);
  });

  test('the middle of a word does not match', async () => {
    await insertEntry('I believed him');
    expect(await findEntryIds(database, 'lie')).toEqual([]);
  });

  test('an entry must contain every word, in any order', async () => {
    await insertEntries(database, [
      { id: 'both', text: 'I shouted at my brother' },
      { id: 'one', text: 'I miss my brother' },
    ]);
    expect(await findEntryIds(database, 'broth shout')).toEqual(['both']);
  });
});

describe('query syntax', () => {
  beforeEach(() => insertEntry('I stood near my brother'));

  test.each(['%', '_', '"', '*', "'", '', '()', '\0', 'brother OR sister', 'text:brother'])(
    '%j matches nothing',
    async (query) => {
      expect(await findEntryIds(database, query)).toEqual([]);
    }
  );

  test.each(['NEAR', 'NEAR(stood brother)', '"brother', '-brother', '^brother*', '%brother%'])(
    '%j is read as plain words',
    async (query) => {
      expect(await findEntryIds(database, query)).toEqual(['entry']);
    }
  );

  test('no query within the limit is an error', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), async (query) => {
        await expect(searchArchive(database, query)).resolves.toHaveProperty('nextCursor', null);
      })
    );
  });

  test('a query past the limit is refused', async () => {
    await expect(searchArchive(database, 'a'.repeat(MAX_SEARCH_LENGTH + 1))).rejects.toThrow(
      RangeError
    );
  });
});

describe('sources', () => {
  beforeEach(async () => {
    await insertEntry('I shouted', { laidDownAt: 5, laidDownNote: 'We made peace' });
    await insertReflection(database, 'entry', 'Patience can grow');
    await insertStep(database, 'entry', 'Apologise tonight');
  });

  test.each([
    ['shouted', ['entry']],
    ['peace', ['note']],
    ['apologise', ['step']],
    ['patience', ['reflection']],
    ['patience shouted', ['entry', 'reflection']],
  ])('%s is found in %j', async (query, expectedSources) => {
    expect((await findExcerpts(query)).map(({ source }) => source)).toEqual(expectedSources);
  });

  test('a laid-down entry is marked', async () => {
    expect((await searchArchive(database, 'shouted')).results).toMatchObject([
      { isLaidDown: true },
    ]);
  });

  test('the disclaimer is not searched', async () => {
    expect(await findEntryIds(database, 'absolution')).toEqual([]);
  });

  test('the crisis support text is not searched', async () => {
    await recordCrisis(database, 'entry');
    expect(await findEntryIds(database, 'crisis')).toEqual([]);
  });
});

describe('order and paging', () => {
  const createEntries = (text, count) =>
    Array.from({ length: count }, (_, index) => ({ id: `${text}-${index}`, text }));

  async function readAllPages(query) {
    const pages = [];
    let cursor = null;
    do {
      const page = await searchArchive(database, query, cursor);
      pages.push(page.results.map((result) => result.id));
      cursor = page.nextCursor;
    } while (cursor);
    return pages;
  }

  test('whole words come before prefixes, each newest first', async () => {
    await insertEntries(database, [
      { id: 'prefix', text: 'since Monday', createdAt: 30 },
      { id: 'newer', text: 'I sinned', createdAt: 20 },
      { id: 'older', text: 'my sin', createdAt: 10 },
    ]);
    expect(await findEntryIds(database, 'sin')).toEqual(['newer', 'older', 'prefix']);
  });

  test.each([1, SEARCH_PAGE_SIZE, SEARCH_PAGE_SIZE + 5])(
    'pages list each entry once, with %i whole-word matches of equal date',
    async (wordMatchCount) => {
      const entries = [...createEntries('since', 30), ...createEntries('sin', wordMatchCount)];
      await insertEntries(database, entries);
      expect((await readAllPages('sin')).flat()).toEqual(entries.map(({ id }) => id).reverse());
    }
  );

  test('a full last page has no cursor', async () => {
    await insertEntries(database, createEntries('sin', SEARCH_PAGE_SIZE));
    expect(await readAllPages('sin')).toHaveLength(1);
  });
});
