import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { Spread } from './layout';
import { Text } from './Text';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Spread accessible style={styles.row}>
      <Text variant="small" color={colors.muted}>
        {label}
      </Text>
      <Text variant="smallStrong">{value}</Text>
    </Spread>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
