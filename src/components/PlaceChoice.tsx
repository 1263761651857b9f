import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { Township } from '../domain/townships';
import { useStores } from '../hooks/useStores';
import { LocationFailureNote, UseLocationButton } from './LocationControls';
import { ScreenFrame } from './ScreenFrame';
import { TownshipPicker } from './TownshipPicker';

/** A whole screen that sets the home place, to the phone's position or a township. */
export const PlaceChoice = observer(function PlaceChoice({
  onChosen,
}: {
  onChosen: () => void;
}) {
  const { t } = useTranslation();
  const { place } = useStores();

  async function followDevice(): Promise<void> {
    if (await place.followDevice()) {
      onChosen();
    }
  }

  async function selectTownship(township: Township): Promise<void> {
    if (await place.selectTownship(township)) {
      onChosen();
    }
  }

  return (
    <ScreenFrame barTitle={t('common.place.title')}>
      <TownshipPicker
        selectedCode={place.current?.townshipCode}
        onSelect={selectTownship}
        header={
          <>
            <LocationFailureNote />
            <UseLocationButton onPress={followDevice} />
          </>
        }
      />
    </ScreenFrame>
  );
});
