import axios from 'axios';
import type { ReactElement } from 'react';
import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { getTownship } from '../src/domain/townships';
import { useStores } from '../src/hooks/useStores';
import {
  SAMPLE_WARNINGS,
  createSampleWarning,
  type SampleWarning,
} from './sampleWarnings';
import {
  createUpdateMessage,
  type FakePushService,
} from './standIns/FakePushService';

/** Issues warnings through the fake `push`, or with null, through the server's provider stand-in. */
export function WarningControls({
  push,
}: {
  push: FakePushService | null;
}): ReactElement {
  const stores = useStores();
  const devUrl = `${stores.services.api.baseUrl}/dev/warnings`;

  function listCountyNames(): string[] {
    const names = [stores.place.current, ...stores.watchedPlaces].flatMap(
      (place) =>
        (place && getTownship(place.townshipCode))?.county['zh-TW'] ?? [],
    );
    return [...new Set(names)];
  }

  function showFailure(error: Error): void {
    stores.toasts.showError(error.message);
  }

  function issueWarning(sample: SampleWarning): void {
    const areas = listCountyNames();
    if (push) {
      const warning = createSampleWarning(
        sample,
        areas,
        stores.clock.getTime(),
      );
      push.emit(createUpdateMessage([warning]));
      push.emit(createUpdateMessage([warning]));
    } else {
      const { kind, level } = sample;
      axios.post(devUrl, { kind, level, areas }).catch(showFailure);
    }
  }

  function withdrawWarnings(): void {
    if (push) {
      const ids = stores.warnings.active.map(({ id }) => id);
      push.emit(createUpdateMessage([], ids));
    } else {
      axios.delete(devUrl).catch(showFailure);
    }
  }

  return (
    <>
      <AppText variant="detail" isMuted>
        Issue a warning for the counties of Home and the saved places.{' '}
        {push
          ? 'The fake push service sends each id twice.'
          : 'Press again to reissue it.'}
      </AppText>
      {Object.values(SAMPLE_WARNINGS).map((sample) => (
        <Button
          key={sample.title.en}
          label={sample.title.en}
          variant="secondary"
          onPress={() => issueWarning(sample)}
        />
      ))}
      <Button
        label="Withdraw them"
        variant="plain"
        onPress={withdrawWarnings}
      />
    </>
  );
}
