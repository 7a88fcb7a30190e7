import styled from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { Card, Column, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import {
  buildCallUrl,
  buildSmsUrl,
  describeHelpLine,
  type HelpLine,
} from '@/services/helpLines/helpLines';

type HelpLineCardProps = { line: HelpLine; onOpenUrl: (url: string) => void };

export function HelpLineCard({ line, onOpenUrl }: HelpLineCardProps) {
  const { name, phone, sms, url } = line;
  const description = describeHelpLine(line);

  return (
    <Card $background='background' $gap='list'>
      <Column>
        <Text variant='bodyStrong'>{name}</Text>
        {description !== '' && (
          <Text variant='caption' color='secondary'>
            {description}
          </Text>
        )}
      </Column>
      <Row $gap='sm' $wrap>
        {phone && (
          <Action
            label={`Call ${phone}`}
            icon='call-outline'
            onPress={() => onOpenUrl(buildCallUrl(phone))}
          />
        )}
        {sms && (
          <Action
            label={`Text ${sms}`}
            variant='tinted'
            icon='chatbubble-outline'
            onPress={() => onOpenUrl(buildSmsUrl(sms))}
          />
        )}
        {url && !phone && !sms && (
          <Action label='Open website' icon='open-outline' onPress={() => onOpenUrl(url)} />
        )}
      </Row>
    </Card>
  );
}

const Action = styled(Button)`
  flex-grow: 1;
`;
