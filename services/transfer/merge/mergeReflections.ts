import type { Reflection } from '../../database/schema/journal';

/** One copy of an entry: on this phone or in the file. */
type EntryVersion = { text: string; reflections: Reflection[] };

/** Returns the one result and the one request, at most, for an entry that now reads `mergedText`. */
export function mergeReflections(
  mergedText: string,
  local: EntryVersion | undefined,
  incoming: EntryVersion
): Reflection[] {
  const localRows = local ? getApplicableRows(local, mergedText) : [];
  const incomingRows = getApplicableRows(
    { ...incoming, reflections: incoming.reflections.map(failPendingRequest) },
    mergedText
  );
  // Local rows come first, so they win a tie.
  const rows = [...localRows, ...incomingRows];
  const result = selectBestRow(rows.filter((row) => !isRequest(row)));

  // A request from the other copy is obsolete once a result has answered it.
  const siblingRows = result && localRows.includes(result) ? localRows : incomingRows;
  const isAnswered = (request: Reflection) =>
    result !== undefined &&
    !siblingRows.includes(request) &&
    (request.id === result.id || request.createdAt <= result.createdAt);
  const request = selectBestRow(rows.filter((row) => isRequest(row) && !isAnswered(row)));

  return rows.filter((row) => row === result || row === request);
}

/** Follows the rules of an edit: a result becomes outdated, and a failed request is dropped. */
function getApplicableRows({ text, reflections }: EntryVersion, mergedText: string): Reflection[] {
  if (text === mergedText) return reflections;
  return reflections
    .filter(({ status }) => status !== 'failed')
    .map((row) => ({ ...row, isOutdated: true }));
}

/** Nothing is waiting for the answer to a request that was in flight when the file was made. */
function failPendingRequest(row: Reflection): Reflection {
  return row.status === 'pending' ? { ...row, status: 'failed', failure: 'interrupted' } : row;
}

/** Prefers a row that answers the current text, then the later one. */
function selectBestRow(rows: Reflection[]): Reflection | undefined {
  return rows.reduce<Reflection | undefined>((best, row) => {
    if (!best) return row;
    if (row.isOutdated !== best.isOutdated) return row.isOutdated ? best : row;
    return row.createdAt > best.createdAt ? row : best;
  }, undefined);
}

function isRequest({ status }: Reflection): boolean {
  return status === 'pending' || status === 'failed';
}
