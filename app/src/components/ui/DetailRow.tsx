import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { Row } from './layout';
import { Text } from './Text';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible style={styles.row}>
      <Text variant="small" color={colors.muted} style={styles.label}>
        {label}
      </Text>
      <Text variant="smallStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
