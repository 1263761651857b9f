import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Note } from '../../components/Note';
import { Skeleton } from '../../components/Skeleton';
import { SpringPressable } from '../../components/SpringPressable';
import { WarningBadge } from '../../components/warnings/WarningBadge';
import {
  OutdatedNote,
  SnapshotView,
} from '../../components/weather/SnapshotView';
import { WeatherDisc } from '../../components/weather/WeatherSymbol';
import { isSunDown } from '../../domain/astronomy';
import { getSchoolName, type SavedSchool } from '../../domain/school';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { joinParts } from '../../i18n/formatter';
import { getRemoteData } from '../../stores/RemoteCache';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { formatSchoolTownship } from './schoolLabels';
import { SchoolMetrics } from './SchoolMetrics';
import { useSchoolAdvice } from './useSchoolAdvice';

const DISC_SIZE = 44;

export const SchoolCard = observer(function SchoolCard({
  savedSchool,
  onPress,
}: {
  savedSchool: SavedSchool;
  onPress: () => void;
}) {
  const { school } = savedSchool;
  const { now } = useStores().clock;
  const { formatTemperature } = useFormatter();
  const state = useSnapshot(school);
  const { headline } = useSchoolAdvice(getRemoteData(state));
  const hasFailed = state.status === 'failed';

  const skeleton = (
    <>
      <SchoolHeader savedSchool={savedSchool}>
        <Skeleton width={DISC_SIZE} height={DISC_SIZE} radius={RADIUS.pill} />
        <Skeleton width={46} height={30} />
      </SchoolHeader>
      <Divider />
      <Skeleton height={40} />
    </>
  );
  return (
    <Card
      // A failed card holds the Retry button, so it cannot be a button itself.
      onPress={hasFailed ? undefined : onPress}
    >
      {hasFailed && (
        <SpringPressable onPress={onPress}>
          <SchoolHeader savedSchool={savedSchool} />
        </SpringPressable>
      )}
      <SnapshotView state={state} skeleton={skeleton} isInline>
        {(snapshot) => (
          <>
            <SchoolHeader savedSchool={savedSchool}>
              <WeatherDisc
                condition={snapshot.condition}
                isNight={isSunDown(school, now)}
                size={DISC_SIZE}
              />
              <AppText variant="numeral">
                {formatTemperature(snapshot.tempC)}
              </AppText>
            </SchoolHeader>
            <Divider />
            <SchoolMetrics snapshot={snapshot} />
          </>
        )}
      </SnapshotView>
      <WarningBadge
        townshipCode={school.townshipCode}
        fallback={
          state.status === 'loading' ? (
            <Skeleton height={36} />
          ) : (
            headline && <Note icon={headline.icon} text={headline.sentence} />
          )
        }
      />
      <OutdatedNote state={state} />
    </Card>
  );
});

function SchoolHeader({
  savedSchool: { school, alertsOn },
  children,
}: {
  savedSchool: SavedSchool;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const namesWidth = { flexBasis: 110 * useTheme().textScale };
  return (
    <View style={styles.header}>
      <View style={[styles.names, namesWidth]}>
        <AppText variant="strong">{getSchoolName(school, language)}</AppText>
        <AppText variant="caption" isMuted>
          {joinParts(
            formatSchoolTownship(school, language),
            !alertsOn && t('campus.alertsOff'),
          )}
        </AppText>
      </View>
      <View style={styles.weather}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: DISC_SIZE,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  weather: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
