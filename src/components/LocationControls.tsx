import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingAction } from '../hooks/usePendingAction';
import { useStores } from '../hooks/useStores';
import { Button } from './Button';
import { Note } from './Note';

/** Says why the last attempt to locate the phone failed, if it did, and how to fix it. */
export const LocationFailureNote = observer(function LocationFailureNote() {
  const { t } = useTranslation();
  const { place, services } = useStores();
  const status = place.deviceLocation?.status;
  if (status === undefined || status === 'located') {
    return null;
  }
  return (
    <>
      <Note
        icon="map-marker-off-outline"
        tone="advisory"
        text={t(`common.place.failure.${status}`)}
      />
      {status === 'blocked' && (
        <Button
          label={t('common.openSystemSettings')}
          variant="plain"
          onPress={() => services.device.openSystemSettings()}
        />
      )}
    </>
  );
});

interface UseLocationButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant'
> {
  /** The button is busy until this settles. */
  onPress: () => Promise<void>;
}

export function UseLocationButton({
  onPress,
  variant = 'secondary',
}: UseLocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const [locate, isLocating] = usePendingAction(onPress);
  return (
    <Button
      label={t(
        isLocating ? 'common.place.locating' : 'common.place.useLocation',
      )}
      icon="near-me"
      variant={variant}
      isBusy={isLocating}
      onPress={locate}
    />
  );
}
