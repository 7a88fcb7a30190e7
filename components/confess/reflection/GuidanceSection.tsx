import { Banner } from '@/components/_common/Banner';
import { Button } from '@/components/_common/Button';
import type { ThemeId } from '@/core/guidance/themes';
import { useIsRequestingReflection, useRequestReflection } from '@/hooks/useReflections';
import { getEntrySupport } from '@/services/guidance/entrySupport';
import type { EntryDetail } from '@/services/journal/entryStore';
import { CrisisSupportCard } from './CrisisSupportCard';
import { FailedRequestBanner } from './FailedRequestBanner';
import { PendingReflection } from './PendingReflection';
import { ReflectionCard } from './ReflectionCard';
import { SendNotice } from './SendNotice';
import { SupportBanner } from './SupportBanner';

export function GuidanceSection({ entry }: { entry: EntryDetail }) {
  const { reflection, request } = entry;
  const requestReflection = useRequestReflection(entry.id);
  const isRequesting = useIsRequestingReflection(entry.id);
  const support = getEntrySupport(entry);
  const askForGuidance = (theme: ThemeId | null = null) =>
    requestReflection.mutateAsync({ entry, theme });

  if (isRequesting) return <PendingReflection />;

  return (
    <>
      {reflection?.status === 'crisis_redirect' ? (
        <CrisisSupportCard text={reflection.text} />
      ) : (
        support && <SupportBanner kind={support} />
      )}
      {request && (
        <FailedRequestBanner
          failure={request.failure}
          onRetry={() => askForGuidance(request.theme)}
        />
      )}
      {reflection?.isOutdated && (
        <Banner
          tone='neutral'
          icon='time-outline'
          message='You have edited this entry since you asked, so this answers its earlier words.'
          actions={
            request ? undefined : [{ label: 'Ask for guidance', onPress: () => askForGuidance() }]
          }
        />
      )}
      {reflection?.parts && (
        <ReflectionCard
          entry={entry}
          reflection={reflection}
          parts={reflection.parts}
          onRequest={askForGuidance}
        />
      )}
      {!reflection && !request && (
        <>
          <Button
            label='Ask for guidance'
            variant='tinted'
            icon='sparkles-outline'
            onPress={() => askForGuidance()}
          />
          <SendNotice />
        </>
      )}
    </>
  );
}
