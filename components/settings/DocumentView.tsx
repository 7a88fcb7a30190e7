import type { PropsWithChildren } from 'react';
import { Card } from '@/components/_common/layout';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';

type Document = { title: string; sections: { heading: string; paragraphs: string[] }[] };

/** A screen for one of the files in assets/legal/. Children follow its sections. */
export function DocumentView({ document, children }: PropsWithChildren<{ document: Document }>) {
  return (
    <Screen header={<ScreenHeader title={document.title} />}>
      {document.sections.map(({ heading, paragraphs }) => (
        <Card key={heading} $gap='sm'>
          <Text role='heading' variant='bodyStrong'>
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color='secondary'>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      {children}
    </Screen>
  );
}
