import { getBook } from '@/core/bible/books';
import { formatReference } from '@/core/bible/reference';
import { formatQuantity } from '@/core/text/count';
import type { ReferenceProblem } from './resolveTypedReference';

/** `suggestion` is a canonical reference that exists. It is offered, never opened automatically. */
export type ProblemDescription = { title: string; message: string; suggestion: string };

export function describeReferenceProblem(problem: ReferenceProblem): ProblemDescription {
  if (problem.kind === 'omittedVerse') {
    const { reference, printedAt } = problem;
    return {
      title: `This translation omits ${formatReference(reference)}`,
      message: printedAt
        ? `The World English Bible has these words at ${formatReference(printedAt)}.`
        : 'Some manuscripts have it, but the World English Bible leaves it out.',
      suggestion: formatReference(
        printedAt ?? { bookId: reference.bookId, chapter: reference.chapter }
      ),
    };
  }

  const { bookId, chapter } = problem;
  const title = `${formatReference(problem)} does not exist`;
  if (problem.kind === 'noSuchVerse') {
    const suggestion = formatReference({ bookId, chapter });
    return { title, message: `${suggestion} has ${problem.verseCount} verses.`, suggestion };
  }

  const { chapterCount } = problem;
  return {
    title,
    message: `${getBook(bookId).name} has ${formatQuantity(chapterCount, 'chapter')}.`,
    suggestion: formatReference({ bookId, chapter: chapterCount }),
  };
}
