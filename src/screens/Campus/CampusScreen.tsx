import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionCard } from '../../components/NotificationPermissionCard';
import { ListScreen } from '../../components/Screen';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import { getSchoolName, type SavedSchool } from '../../domain/school';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeContext';
import { SchoolCard } from './SchoolCard';
import { LEVEL_ICONS, formatSchoolTownship } from './schoolLabels';

export const CampusScreen = observer(function CampusScreen({
  navigation,
}: ScreenProps<'Campus'>) {
  const { t } = useTranslation();
  const { campus } = useStores();
  const { savedSchools } = campus;
  const refresh = useRefresh();
  const [isEditing, setIsEditing] = useState(false);
  const hasSchools = savedSchools.length > 0;
  if (isEditing && !hasSchools) {
    setIsEditing(false);
  }

  return (
    <ListScreen
      title={t('common.services.campus')}
      subtitle={
        hasSchools
          ? t('campus.schoolCount', { count: savedSchools.length })
          : undefined
      }
      onRefresh={hasSchools ? refresh : undefined}
      actions={
        hasSchools &&
        !isEditing && (
          <IconButton
            icon="pencil-outline"
            label={t('campus.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      footer={
        isEditing ? (
          <Button
            label={t('common.done')}
            onPress={() => setIsEditing(false)}
          />
        ) : (
          <Button
            label={t('campus.add')}
            icon="plus"
            onPress={() => navigation.navigate('SchoolSearch')}
          />
        )
      }
      header={
        hasSchools && (
          <>
            <WarningCheckNote />
            {campus.watchedPlaces.length > 0 && <NotificationPermissionCard />}
          </>
        )
      }
      list={{
        data: savedSchools,
        keyExtractor: ({ schoolId }) => schoolId,
        renderItem: ({ item }) => (
          <RemovableSchool school={item} isEditing={isEditing} />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="school-outline"
            title={t('campus.empty.title')}
            message={t('campus.empty.message')}
          />
        ),
      }}
    />
  );
});

function RemovableSchool({
  school,
  isEditing,
}: {
  school: SavedSchool;
  isEditing: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { campus, toasts } = useStores();
  const { schoolId } = school;
  const name = getSchoolName(school, language);
  const label = t('campus.removeNamed', { name });

  async function removeSchool(): Promise<void> {
    if (await campus.removeSchool(schoolId)) {
      toasts.showInfo(t('campus.removed', { name }));
    }
  }

  if (!isEditing) {
    return (
      <SwipeToRemove
        label={label}
        onRemove={removeSchool}
        onPress={() => navigation.navigate('SchoolDetail', { schoolId })}
      >
        {(onPress) => <SchoolCard school={school} onPress={onPress} />}
      </SwipeToRemove>
    );
  }
  return (
    <Card>
      <ListRow
        icon={LEVEL_ICONS[school.level]}
        title={name}
        subtitle={formatSchoolTownship(school, language) ?? undefined}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={label}
            color={colors.tones.high.text}
            onPress={removeSchool}
          />
        }
      />
    </Card>
  );
}
