import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { StyleSheet, View } from 'react-native';
import Slash from 'react-native-feather/icons/Slash';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ShiftSummary } from './ShiftSummary';
import { ShiftTags } from './ShiftTags';

export function OpenShiftCard({ shift }: { shift: Shift }) {
  const t = useLabels();
  const format = useFormat();
  const navigation = useNavigation();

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
      <ShiftSummary shift={shift} trailing={pay} />
      <ShiftTags shift={shift} />
      {shift.blockedReason && (
        <Notice
          tone="amber"
          icon={Slash}
          message={t(`error.${shift.blockedReason}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pay: { maxWidth: '40%', alignItems: 'flex-end' },
});
