import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { LinkRow } from '../../components/content/LinkRow';
import {
  hasActivityEnded,
  type Station,
  type StationActivity,
} from '../../domain/station';
import { getTaiwanDate } from '../../domain/taiwanTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { formatDistance, joinParts } from '../../i18n/formatter';
import { useTheme } from '../../theme/ThemeContext';

const ActivityRow = observer(function ActivityRow({
  activity: { title, text, date, endDate, distanceKm, url, language },
  today,
}: {
  activity: StationActivity;
  today: string;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatLongDate } = useFormatter();

  function formatPeriod(firstDate: string, lastDate: string): string {
    if (firstDate === lastDate) {
      return formatLongDate(firstDate);
    }
    return firstDate <= today
      ? t('stations.detail.until', { date: formatDate(lastDate) })
      : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
  }

  const details = joinParts(
    date && formatPeriod(date, endDate ?? date),
    typeof distanceKm === 'number' && formatDistance(distanceKm),
  );
  return (
    <LinkRow url={url}>
      <AppText variant="strong" accessibilityLanguage={language}>
        {title}
      </AppText>
      {details !== '' && (
        <AppText variant="label" color={colors.accent}>
          {details}
        </AppText>
      )}
      {text !== '' && (
        <AppText variant="detail" isMuted accessibilityLanguage={language}>
          {text}
        </AppText>
      )}
    </LinkRow>
  );
});

/** A card of events and one of sights, each only when it has entries. */
export const StationActivities = observer(function StationActivities({
  station,
}: {
  station: Station;
}) {
  const { t } = useTranslation();
  const today = getTaiwanDate(useStores().clock.now);

  function renderCard(kind: StationActivity['kind'], title: string) {
    const activities = station.activities.filter(
      (activity) =>
        activity.kind === kind && !hasActivityEnded(activity, today),
    );
    return (
      activities.length > 0 && (
        <Card title={title}>
          {activities.map((activity, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <ActivityRow activity={activity} today={today} />
            </Fragment>
          ))}
        </Card>
      )
    );
  }

  return (
    <>
      {renderCard('event', t('stations.detail.events'))}
      {renderCard('attraction', t('stations.detail.attractions'))}
      {station.activitiesAttribution !== null && (
        <AppText variant="caption" isMuted align="center">
          {station.activitiesAttribution}
        </AppText>
      )}
    </>
  );
});
