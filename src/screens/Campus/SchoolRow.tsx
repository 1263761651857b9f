import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { getDistanceKm, type Coordinates } from '../../domain/coordinates';
import { getSchoolName, type School } from '../../domain/school';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { formatDistance, joinParts } from '../../i18n/formatter';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { formatSchoolTownship } from './schoolLabels';

/** An elementary and junior high school in one. It is listed under only one of its levels. */
const COMBINED_SCHOOL_NAME = /(國中小|中小學)$/;

/** A school of the directory, with a button that saves or removes it. */
export const SchoolRow = observer(function SchoolRow({
  school,
  userPosition,
}: {
  school: School;
  userPosition: Coordinates | null;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { campus } = useStores();
  const name = getSchoolName(school, language);
  const isSaved = campus.getSavedSchool(school.id) !== null;
  const level = t(`campus.levels.${school.level}`);
  const isLevelInName =
    name.toLowerCase().includes(level.toLowerCase()) ||
    COMBINED_SCHOOL_NAME.test(school.name);
  const distance = school.isLocationApproximate
    ? t('campus.search.approximate')
    : userPosition && formatDistance(getDistanceKm(userPosition, school));
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <ListRow
          title={name}
          subtitle={joinParts(
            name !== school.name && school.name,
            !isLevelInName && level,
            formatSchoolTownship(school, language),
            distance,
          )}
          trailing={null}
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('SchoolDetail', { schoolId: school.id });
          }}
        />
      </View>
      <IconButton
        icon={isSaved ? 'check-circle' : 'plus-circle-outline'}
        label={t(isSaved ? 'campus.removeNamed' : 'campus.addNamed', { name })}
        color={colors.accent}
        onPress={() =>
          isSaved ? campus.removeSchool(school.id) : campus.addSchool(school)
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    marginRight: -SPACE.sm,
  },
  texts: { flex: 1 },
});
