import { useNavigation } from '@react-navigation/native';
import { metresBetween, type Position } from '@rotalight/core/attendance/fence';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { wordDistance } from '../../utils/wording';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ShiftSummary } from './ShiftSummary';
import { ShiftTags } from './ShiftTags';
import { ShiftWarning } from './ShiftWarning';

type Props = { shift: Shift; seenFrom?: Position };

export function OpenShiftCard({ shift, seenFrom }: Props) {
  const t = useLabels();
  const format = useFormat();
  const navigation = useNavigation();
  const distance =
    seenFrom && wordDistance(t, metresBetween(seenFrom, shift.site));

  const pay = (
    <View style={styles.pay}>
      <Text variant="bodyStrong">
        {format.money(shift.payRate)}
        <Text variant="caption" color={colors.muted}>
          {t(`shift.per.${shift.rateUnit}`)}
        </Text>
      </Text>
      {shift.rateUnit === 'hour' && (
        <Text variant="caption" color={colors.muted}>
          {t('shift.about', { amount: format.money(shift.estimatedPay) })}
        </Text>
      )}
    </View>
  );

  return (
    <Card onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}>
      <ShiftSummary shift={shift} distance={distance} aside={pay} />
      <ShiftTags shift={shift} />
      <ShiftWarning shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pay: { alignItems: 'flex-end' },
});
