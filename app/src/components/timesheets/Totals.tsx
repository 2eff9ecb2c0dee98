import { estimatePay, paidMinutes } from '@rotalight/core/shifts/pay';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors, radius, space } from '../../styles/tokens';
import { wordDuration } from '../../utils/wording';
import { Column, Spread } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = { work: Parameters<typeof estimatePay>[0]; timeZone: string };

export function Totals({ work, timeZone }: Props) {
  const t = useLabels();
  const format = useFormat();
  return (
    <Spread accessible aria-live="polite" style={styles.totals}>
      <Column>
        <Text variant="subtitle" color={colors.primaryDark}>
          {wordDuration(t, paidMinutes(work))}
        </Text>
        <Text variant="caption" color={colors.muted}>
          {format.times(work, timeZone)}
        </Text>
      </Column>
      <Text variant="bodyStrong" color={colors.primaryDark}>
        {t('shift.about', { amount: format.money(estimatePay(work)) })}
      </Text>
    </Spread>
  );
}

const styles = StyleSheet.create({
  totals: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});
