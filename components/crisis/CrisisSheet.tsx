import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsLargeText } from '@/components/_common/_hooks/useIsLargeText';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { IconBadge } from '@/components/_common/IconBadge';
import { Column, Row } from '@/components/_common/layout';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { useServices } from '@/context/services';
import { useRegionCode } from '@/hooks/useRegion';
import {
  getRegionHelp,
  HELPLINE_DIRECTORY_URL,
  listEmergencyCalls,
} from '@/services/helpLines/helpLines';
import { HelpLineCard } from './HelpLineCard';
import { RegionSheet } from './RegionSheet';

const EMERGENCY_ADVICE = 'If you may be in danger now, contact your local emergency services.';

const OPEN_FAILURE_MESSAGE = 'That did not open here. The details above work from any phone.';

const SHEET_TEXT = {
  requested: {
    title: 'You matter, and help is close',
    message: 'Whatever you are facing, you do not have to carry it alone.',
  },
  detected: {
    title: 'You matter, and help is close',
    message: 'What you wrote sounds very heavy. You do not have to carry it alone.',
  },
  abuse: {
    title: 'You deserve to be safe',
    message:
      'Being harmed or frightened by someone is not your fault. Calls and websites leave a trace, so use a phone that nobody checks.',
  },
};

type CrisisSheetProps = { kind: keyof typeof SHEET_TEXT; onClose: () => void };

/** Needs neither the journal nor the network, so it also works while the app is locked. */
export function CrisisSheet({ kind, onClose }: CrisisSheetProps) {
  const { title, message } = SHEET_TEXT[kind];
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const { system } = useServices();
  const { mutate: openHelpUrl, isError } = useMutation({
    mutationFn: (url: string) => system.openUrl(url),
  });
  const region = getRegionHelp(useRegionCode());
  const emergencyCalls = region ? listEmergencyCalls(region) : [];
  const { crisis = [], abuse = [] } = region ?? {};
  const helpLines = {
    requested: [...crisis, ...abuse],
    detected: crisis,
    abuse: [...abuse, ...crisis],
  }[kind];
  const introduction = <Text>{`${message} ${EMERGENCY_ADVICE}`}</Text>;
  // Large text would push the call off the screen. The warning about traces must still precede it.
  const isCallFirst = useIsLargeText() && kind !== 'abuse';

  return (
    <>
      <Sheet
        title={title}
        badge={<IconBadge icon='heart-outline' tone='danger' />}
        footer={
          <>
            <ErrorMessage message={isError ? OPEN_FAILURE_MESSAGE : null} />
            <Button label='Close' variant='neutral' onPress={onClose} />
          </>
        }
        onClose={onClose}>
        {!isCallFirst && introduction}
        {emergencyCalls.map(({ label, url }) => (
          <Button
            key={label}
            label={label}
            variant='danger'
            icon='call'
            onPress={() => openHelpUrl(url)}
          />
        ))}
        {emergencyCalls.length === 0 && (
          <Text variant='bodyStrong' color='danger'>
            Call your local emergency number.
          </Text>
        )}
        {isCallFirst && introduction}
        {helpLines.map((line) => (
          <HelpLineCard key={line.name} line={line} onOpenUrl={openHelpUrl} />
        ))}
        <Column>
          <TextButton
            role='link'
            label='More lines at findahelpline.com'
            trailingIcon='open-outline'
            onPress={() => openHelpUrl(HELPLINE_DIRECTORY_URL)}
          />
          <Row $gap='sm' $justify='space-between'>
            <Text variant='caption' color='secondary'>
              {region ? `Showing lines for ${region.name}` : 'Choose your region to see its lines'}
            </Text>
            <TextButton
              label='Change'
              aria-label='Change region'
              onPress={() => setIsChoosingRegion(true)}
            />
          </Row>
        </Column>
      </Sheet>
      {isChoosingRegion && <RegionSheet onClose={() => setIsChoosingRegion(false)} />}
    </>
  );
}
