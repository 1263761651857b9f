import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { RiskHeader } from './RiskHeader';
import type { HealthShareContent } from './useShareContent';

/** The part of the image that the screen also shows as a preview. */
export function ShareBody({
  note,
  items,
  noRiskText,
}: HealthShareContent): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {note !== '' && (
        <AppText style={[styles.note, { borderColor: colors.accent }]}>
          {note}
        </AppText>
      )}
      {items.map(({ concern, level, detail, tip }) => (
        <Card key={concern}>
          <RiskHeader concern={concern} level={level} detail={detail} />
          <AppText>{tip}</AppText>
        </Card>
      ))}
      {items.length === 0 && (
        <Card>
          <AppText>{noRiskText}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    marginHorizontal: SPACE.xs,
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
  },
});
