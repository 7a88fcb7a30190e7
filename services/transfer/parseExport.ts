import { z } from 'zod/v3';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  exportedAtSchema,
  formatMarkerSchema,
  ROW_SCHEMAS,
  versionSchema,
  type JournalSnapshot,
} from '@/core/transfer/exportFormat';
import { IncrementalJsonParser } from '@/core/transfer/IncrementalJsonParser';
import { TransferError } from '@/core/transfer/TransferError';
import { createYielder, splitIntoBatches, type ProgressListener } from './batches';

/** The text of an export document. Chunks are read once each, in order. */
export type ChunkSource = { chunkCount: number; readChunk(index: number): Promise<string> };

/** Reads and validates a whole export. Rejects with a TransferError. */
export async function parseExport(
  source: ChunkSource,
  onProgress?: ProgressListener
): Promise<JournalSnapshot> {
  const { data: document } = formatMarkerSchema.safeParse(await parseJson(source, onProgress));
  if (!document) throw new TransferError('foreign');
  const version = validateValue(versionSchema, document.version, 'version');
  if (version > EXPORT_FORMAT_VERSION) throw new TransferError('newer_format');

  const snapshot = await validateDocument(document);
  assertUniqueIds(snapshot.confessions, 'confessions');
  assertUniqueIds(snapshot.reflections, 'reflections');
  return snapshot;
}

async function parseJson({ chunkCount, readChunk }: ChunkSource, onProgress?: ProgressListener) {
  const parser = new IncrementalJsonParser();
  const yieldToUi = createYielder();
  let hasFormatName = false;
  let isFullyRead = false;
  try {
    for (let index = 0; index < chunkCount; index++) {
      const chunk = await readChunk(index);
      hasFormatName ||= chunk.includes(`"${EXPORT_FORMAT_NAME}"`);
      parser.write(chunk);
      onProgress?.((index + 1) / chunkCount);
      await yieldToUi();
    }
    isFullyRead = true;
    return parser.end();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    if (!hasFormatName) throw new TransferError('foreign');
    throw new TransferError(isFullyRead && parser.hasUnclosedValue ? 'truncated' : 'not_json');
  }
}

async function validateDocument(document: Record<string, unknown>): Promise<JournalSnapshot> {
  const yieldToUi = createYielder();
  const snapshot: Record<string, unknown> = {
    exportedAt: validateValue(exportedAtSchema, document.exportedAt, 'exportedAt'),
  };
  for (const [sectionName, rowSchema] of Object.entries<z.ZodType>(ROW_SCHEMAS)) {
    const rawRows = validateValue(z.array(z.unknown()), document[sectionName], sectionName);
    const rows: unknown[] = [];
    for (const batch of splitIntoBatches(rawRows)) {
      for (const rawRow of batch) {
        rows.push(validateValue(rowSchema, rawRow, `${sectionName}[${rows.length}]`));
      }
      await yieldToUi();
    }
    snapshot[sectionName] = rows;
  }
  return snapshot as JournalSnapshot;
}

function validateValue<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  value: unknown,
  valuePath: string
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path ?? [];
  throw new TransferError('damaged', [valuePath, ...fieldPath].join('.'));
}

function assertUniqueIds(rows: { id: string }[], sectionName: string): void {
  const seenIds = new Set<string>();
  rows.forEach(({ id }, index) => {
    if (seenIds.has(id)) throw new TransferError('damaged', `${sectionName}[${index}].id`);
    seenIds.add(id);
  });
}
