import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SettingRow } from '@/components/_common/SettingRow';
import type { VerseReference } from '@/core/bible/reference';
import { useIsPremium } from '@/hooks/useEntitlement';
import { CrossReferenceSheet } from './CrossReferenceSheet';
import { PromptSheet } from './PromptSheet';

type CompanionSheet = 'crossReferences' | 'prompt';

/** The Premium actions for a verse. */
export function CompanionRows({ verse }: { verse: VerseReference }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<CompanionSheet | null>(null);
  // A sheet is hidden while another screen is on top, and shows again after Back.
  const visibleSheet = isFocused && isPremium ? openSheet : null;
  const subtitle = isPremium ? undefined : 'With Premium';
  const closeSheet = () => setOpenSheet(null);

  function requestSheet(sheet: CompanionSheet) {
    if (isPremium) setOpenSheet(sheet);
    else navigation.navigate('Paywall');
  }

  return (
    <>
      <SettingRow
        title='Cross-references'
        subtitle={subtitle}
        icon='git-network-outline'
        onPress={() => requestSheet('crossReferences')}
      />
      <SettingRow
        title='Reflection prompt'
        subtitle={subtitle}
        icon='sparkles-outline'
        onPress={() => requestSheet('prompt')}
      />
      {visibleSheet === 'crossReferences' && (
        <CrossReferenceSheet verse={verse} onClose={closeSheet} />
      )}
      {visibleSheet === 'prompt' && <PromptSheet verse={verse} onClose={closeSheet} />}
    </>
  );
}
