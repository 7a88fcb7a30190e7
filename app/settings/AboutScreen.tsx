import disclaimers from '@/assets/legal/disclaimers.json';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { showToast } from '@/components/_common/toast';
import { DocumentView } from '@/components/settings/DocumentView';
import { useServices } from '@/context/services';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { appInfo, system } = useServices();
  const openEmail = () =>
    system
      .openUrl(`mailto:${appInfo.contactEmail}`)
      .catch(() => showToast(`No email app opened. Write to ${appInfo.contactEmail}.`));

  return (
    <DocumentView document={disclaimers}>
      <RowGroup>
        <SettingRow
          icon='shield-checkmark-outline'
          title='Privacy'
          subtitle='What leaves this phone, and when'
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingRow
          icon='document-text-outline'
          tone='neutral'
          title='Terms'
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingRow
          icon='library-outline'
          tone='neutral'
          title='Credits'
          onPress={() => navigation.navigate('Credits')}
        />
        <SettingRow
          icon='mail-outline'
          tone='neutral'
          title='Contact us'
          subtitle={appInfo.contactEmail}
          onPress={openEmail}
        />
      </RowGroup>
    </DocumentView>
  );
}
