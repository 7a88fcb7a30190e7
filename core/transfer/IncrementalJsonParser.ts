/** In `{ "section": [ { row } ] }`, a row is the third level of nesting. */
const ROW_DEPTH = 3;

/**
 * Gives the same value as JSON.parse, from text that arrives in chunks. Each row goes through
 * JSON.parse as soon as it is complete, so a large file is never one string or one blocking call.
 * Both methods throw a SyntaxError for invalid JSON.
 */
export class IncrementalJsonParser {
  private readonly rows: unknown[] = [];
  /** The text outside the rows, with `[index]` in place of each row. */
  private outlineText = '';
  private rowText = '';
  private depth = 0;
  private isInString = false;
  /** 1 if the previous chunk ended with the backslash of an escape sequence. */
  private scanOffset = 0;

  get hasUnclosedValue(): boolean {
    return this.depth > 0;
  }

  write(chunk: string): void {
    const delimiters = /["\\{}[\]]/g;
    delimiters.lastIndex = this.scanOffset;
    let scannedLength = this.scanOffset;
    let consumedLength = 0;

    for (let match = delimiters.exec(chunk); match; match = delimiters.exec(chunk)) {
      const [delimiter] = match;
      if (delimiter === '\\') {
        delimiters.lastIndex += 1;
        scannedLength = delimiters.lastIndex;
      } else if (delimiter === '"') {
        this.isInString = !this.isInString;
      } else if (this.isInString) {
        continue;
      } else if (delimiter === '{' || delimiter === '[') {
        this.depth += 1;
        if (this.depth !== ROW_DEPTH) continue;
        this.outlineText += chunk.slice(consumedLength, match.index);
        consumedLength = match.index;
      } else {
        this.depth -= 1;
        if (this.depth !== ROW_DEPTH - 1) continue;
        this.completeRow(chunk.slice(consumedLength, match.index + 1));
        consumedLength = match.index + 1;
      }
    }

    this.scanOffset = Math.max(0, scannedLength - chunk.length);
    if (this.depth >= ROW_DEPTH) this.rowText += chunk.slice(consumedLength);
    else this.outlineText += chunk.slice(consumedLength);
  }

  end(): unknown {
    const root: unknown = JSON.parse(this.outlineText);
    for (const section of isContainer(root) ? Object.values(root).filter(isContainer) : []) {
      for (const [key, value] of Object.entries(section)) {
        if (Array.isArray(value)) section[key] = this.rows[Number(value[0])];
      }
    }
    return root;
  }

  private completeRow(remainingText: string): void {
    this.outlineText += `[${this.rows.length}]`;
    this.rows.push(JSON.parse(this.rowText + remainingText));
    this.rowText = '';
  }
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
