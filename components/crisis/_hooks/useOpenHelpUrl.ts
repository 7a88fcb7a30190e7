import { showToast } from '@/components/_common/toast';
import { useServices } from '@/context/services';

export function useOpenHelpUrl(): (url: string) => Promise<void> {
  const { system } = useServices();
  return (url) =>
    system
      .openUrl(url)
      .catch(() =>
        showToast('That did not open here. You can use the details shown on any phone.')
      );
}
