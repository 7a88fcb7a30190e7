import { Banner } from '@/components/_common/Banner';
import { Card } from '@/components/_common/layout';
import { PassageQuote } from '@/components/_common/PassageQuote';
import { SkeletonLines } from '@/components/_common/Skeleton';
import { usePassageText } from '@/hooks/useBible';

// A speech can start or end outside the excerpt, which would leave its marks unpaired.
const DOUBLE_QUOTATION_MARKS = /[“”]/g;

/** Loads a canonical reference from the bundled Bible and quotes it. */
export function Verse({ reference }: { reference: string }) {
  const { data: text, isError, refetch } = usePassageText(reference);

  if (text) {
    return <PassageQuote text={text.replace(DOUBLE_QUOTATION_MARKS, '')} reference={reference} />;
  }
  if (isError) {
    return (
      <Banner
        icon='book-outline'
        message={`${reference} could not be opened.`}
        actions={[{ label: 'Retry', onPress: refetch }]}
      />
    );
  }
  return (
    <Card>
      <SkeletonLines />
    </Card>
  );
}
