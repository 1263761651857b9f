import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { ShareCard } from '../../components/ShareCard';
import { SkeletonCard } from '../../components/Skeleton';
import { FormField, TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import {
  OutdatedNote,
  SnapshotView,
} from '../../components/weather/SnapshotView';
import { buildHealthOutlook, sortOutlook } from '../../domain/healthOutlook';
import {
  HEALTH_CONCERNS,
  type AgeGroup,
  type HealthConcern,
} from '../../domain/healthProfile';
import { formatTownship, getTownship } from '../../domain/townships';
import { useLanguage } from '../../hooks/useLanguage';
import { useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { AgeGroupChips } from './AgeGroupChips';
import { ShareBody } from './ShareBody';
import { useShareContent, type ShareDraft } from './useShareContent';

const MODE_ICONS = {
  tip: 'lightbulb-on-outline',
  reminder: 'heart-outline',
} as const;
const MAX_NAME_LENGTH = 20;
const MAX_NOTE_LENGTH = 120;

export const HealthShareScreen = observer(function HealthShareScreen({
  navigation,
  route,
}: ScreenProps<'HealthShare'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, health, place } = useStores();
  const [mode, setMode] = useState<ShareDraft['mode']>('tip');
  const [chosenConcern, setChosenConcern] = useState<HealthConcern>();
  const [recipientName, setRecipientName] = useState('');
  const [recipientAgeGroup, setRecipientAgeGroup] =
    useState<AgeGroup>('senior');
  const [note, setNote] = useState('');
  const [sharedNote, setSharedNote] = useState('');
  const [isSharing, setIsSharing] = useState(false);

  const recipientTownship =
    mode === 'reminder' ? getTownship(route.params?.townshipCode ?? '') : null;
  const township =
    recipientTownship ?? getTownship(place.current?.townshipCode ?? '');
  const placeName = township ? formatTownship(township, language) : '';
  const state = useSnapshot(recipientTownship ?? place.current);
  const snapshot = getRemoteData(state);
  const outlook = snapshot
    ? buildHealthOutlook(snapshot, health.preferences, clock.now)
    : [];
  const concern =
    chosenConcern ??
    sortOutlook(outlook, clock.now)[0]?.concern ??
    HEALTH_CONCERNS[0];
  const content = useShareContent(
    mode === 'tip'
      ? { mode, placeName, concern, ageGroup: health.preferences.ageGroup }
      : { mode, placeName, recipientName, note, ageGroup: recipientAgeGroup },
    snapshot,
  );

  return (
    <>
      <Screen
        title={t('health.share.title')}
        subtitle={t('health.share.subtitle')}
        footer={
          <Button
            label={t('health.share.send')}
            icon="share-variant-outline"
            isBusy={isSharing}
            isDisabled={!content}
            onPress={() => setIsSharing(true)}
          />
        }
      >
        <ChipGroup>
          {(['tip', 'reminder'] as const).map((option) => (
            <Chip
              key={option}
              role="tab"
              icon={MODE_ICONS[option]}
              label={t(`health.share.${option}`)}
              isSelected={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </ChipGroup>
        {mode === 'tip' ? (
          <Card>
            <FormField label={t('health.share.topic')}>
              <ChipGroup>
                {HEALTH_CONCERNS.map((option) => (
                  <Chip
                    key={option}
                    label={t(`health.concerns.${option}`)}
                    isSelected={option === concern}
                    onPress={() => setChosenConcern(option)}
                  />
                ))}
              </ChipGroup>
            </FormField>
          </Card>
        ) : (
          <Card>
            <TextField
              label={t('health.share.recipient')}
              placeholder={t('health.share.recipientPlaceholder')}
              maxLength={MAX_NAME_LENGTH}
              value={recipientName}
              onChangeText={setRecipientName}
            />
            <FormField label={t('health.share.recipientAgeGroup')}>
              <AgeGroupChips
                value={recipientAgeGroup}
                onChange={setRecipientAgeGroup}
              />
            </FormField>
            <FormField label={t('health.share.recipientPlace')}>
              <ListRow
                icon="map-marker-outline"
                title={placeName}
                onPress={() =>
                  navigation.navigate('DistrictPicker', {
                    returnRoute: 'HealthShare',
                    selectedCode: township?.code,
                  })
                }
              />
            </FormField>
            <TextField
              label={t('health.share.note')}
              multiline
              submitBehavior="blurAndSubmit"
              maxLength={MAX_NOTE_LENGTH}
              value={note}
              onChangeText={setNote}
            />
          </Card>
        )}
        <SectionTitle>{t('health.share.preview')}</SectionTitle>
        <OutdatedNote state={state} />
        <SnapshotView state={state} skeleton={<SkeletonCard />} isInline>
          {() =>
            content ? (
              <ShareBody {...content} />
            ) : (
              <Note
                icon="information-outline"
                text={t('health.share.noData')}
              />
            )
          }
        </SnapshotView>
        <UnsavedChangesGuard hasChanges={note.trim() !== sharedNote} />
      </Screen>
      {isSharing && content && (
        <ShareCard
          service="health"
          title={content.title}
          subtitle={content.subtitle}
          footnote={content.footnote}
          message={content.message}
          onFinish={() => {
            setIsSharing(false);
            setSharedNote(note.trim());
          }}
        >
          <ShareBody {...content} />
        </ShareCard>
      )}
    </>
  );
});
