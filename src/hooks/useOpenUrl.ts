import { useTranslation } from 'react-i18next';
import { useStores } from './useStores';

/** Opens a link in another app, with a toast when none can handle it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { services, toasts } = useStores();
  return (url) => {
    services.device
      .openUrl(url)
      .catch(() => toasts.showError(t('common.openFailed')));
  };
}
