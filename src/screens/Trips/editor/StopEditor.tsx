import { observer } from 'mobx-react-lite';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { formatTownshipName, getTownship } from '../../../domain/townships';
import type { TripDraft, TripStop } from '../../../domain/trip';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useLanguage } from '../../../hooks/useLanguage';
import { joinParts } from '../../../i18n/formatter';
import { SPACE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { ACTIVITY_ICONS } from '../activityIcons';
import { useTripFormatter } from '../useTripFormatter';
import { ActivityField } from './ActivityField';
import { StopDateField } from './StopDateField';
import { StopTimeField } from './StopTimeField';
import { useErrorText } from './useErrorText';

interface StopEditorProps {
  stop: TripStop;
  /** Of `stop` in the form. */
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (changes: Partial<TripStop>) => void;
  onChangePlace: () => void;
  onRemove: () => void;
}

/** A stop's summary, which expands into its fields. */
export const StopEditor = observer(function StopEditor({
  stop,
  index,
  isExpanded,
  onToggle,
  onChange,
  onChangePlace,
  onRemove,
}: StopEditorProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { formatShortDate } = useTripFormatter();
  const getErrorText = useErrorText();
  const { control, formState } = useFormContext<TripDraft>();
  const [startDate, endDate] = useWatch({
    control,
    name: ['startDate', 'endDate'],
  });
  const errors = formState.errors.stops?.[index];
  const nameError = getErrorText(errors?.name);
  const summaryError =
    getErrorText(errors?.date) ?? (isExpanded ? undefined : nameError);
  const township = getTownship(stop.townshipCode);
  const townshipName = township ? formatTownshipName(township, language) : '';
  return (
    <Card style={!isExpanded && styles.collapsed}>
      <ListRow
        icon={isCompact ? undefined : ACTIVITY_ICONS[stop.activity]}
        title={stop.name.trim() || townshipName}
        subtitle={joinParts(
          formatShortDate(stop.date),
          stop.time,
          townshipName,
        )}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.secondaryText}
          />
        }
        onPress={onToggle}
      />
      {summaryError && (
        <AppText variant="detail" role="alert" color={colors.tones.high.text}>
          {summaryError}
        </AppText>
      )}
      {isExpanded && (
        <>
          <Divider />
          <TextField
            label={t('trips.editor.stopName')}
            value={stop.name}
            error={nameError}
            onChangeText={(name) => onChange({ name })}
          />
          <StopDateField
            value={stop.date}
            tripDates={{ startDate, endDate }}
            onChange={(date) => onChange({ date })}
          />
          <StopTimeField
            value={stop.time}
            activity={stop.activity}
            onChange={(time) => onChange({ time })}
          />
          <ActivityField
            value={stop.activity}
            onChange={(activity) => onChange({ activity })}
          />
          <View style={styles.actions}>
            <Button
              label={t('trips.editor.changePlace')}
              variant="secondary"
              onPress={onChangePlace}
              style={styles.action}
            />
            <Button
              label={t('trips.editor.removeStop')}
              variant="destructive"
              onPress={onRemove}
              style={styles.action}
            />
          </View>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  collapsed: { gap: SPACE.xs, paddingVertical: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.lg },
});
