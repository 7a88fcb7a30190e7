export type ReportRow = {
  measure: string;
  sampleCount: number;
  result: string;
  baseline?: string;
  target?: string;
};

const HEADINGS = ['Measure', 'n', 'Result', 'Baseline', 'Target'];

/** Formats `count / total` as a percentage with one decimal, or "-" when `total` is 0. */
export function formatRate(count: number, total: number): string {
  return total === 0 ? '-' : `${((100 * count) / total).toFixed(1)}%`;
}

/** Prints `rows` as an aligned Markdown table under `title`. */
export function printReport(title: string, rows: readonly ReportRow[]): void {
  const body = rows.map(({ measure, sampleCount, result, baseline = '', target = '' }) => [
    measure,
    String(sampleCount),
    result,
    baseline,
    target,
  ]);
  const widths = HEADINGS.map((heading, column) =>
    Math.max(3, heading.length, ...body.map((cells) => cells[column]?.length ?? 0))
  );
  const lines = [HEADINGS, widths.map((width) => '-'.repeat(width)), ...body].map(
    (cells) => `| ${cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join(' | ')} |`
  );
  console.log(`\n${title}\n\n${lines.join('\n')}`);
}
