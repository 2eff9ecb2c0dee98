import { StyleSheet } from 'react-native';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors, space } from '../../styles/tokens';
import { Row } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ShiftDot } from './ShiftDot';

export function Legend() {
  const t = useLabels();
  const showsBlocks = useIsModuleOn('availability');
  return (
    <Row aria-hidden wraps gap="sm" style={styles.legend}>
      {(['shift', 'shift.status.requested'] as const).map(label => (
        <Row key={label} gap="xs">
          <ShiftDot isRequest={label !== 'shift'} />
          <Text variant="caption" color={colors.primary}>
            {t(label)}
          </Text>
        </Row>
      ))}
      {showsBlocks && (
        <>
          <Pill tone="green" label={t('availability.available')} />
          <Pill tone="grey" label={t('availability.unavailable')} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', marginHorizontal: -space.lg },
});
