import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UseLocationButton } from '../../components/LocationControls';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TownshipPicker } from '../../components/TownshipPicker';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

export function DistrictPickerScreen({
  navigation,
  route,
}: ScreenProps<'DistrictPicker'>): ReactElement {
  const { t } = useTranslation();
  const { place } = useStores();
  const { returnRoute, selectedCode } = route.params;

  async function returnToDevicePosition(): Promise<void> {
    await place.locateDevice({ shouldPrompt: true });
    if (navigation.isFocused()) {
      navigation.popTo('MedicalMap', {});
    }
  }

  return (
    <ScreenFrame barTitle={t('medical.chooseDistrict')}>
      <TownshipPicker
        selectedCode={selectedCode}
        header={
          returnRoute === 'MedicalMap' && (
            <UseLocationButton onPress={returnToDevicePosition} />
          )
        }
        onSelect={({ code }) =>
          navigation.popTo(returnRoute, { townshipCode: code })
        }
      />
    </ScreenFrame>
  );
}
