import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLabels } from '../../hooks/useLabels';
import { colors, space } from '../../styles/tokens';
import { Column } from './layout';
import { Text } from './Text';

export function Loading({ message }: { message?: string }) {
  const t = useLabels();
  return (
    <Column gap="md" style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text variant="small" color={colors.muted} isCentred>
        {message ?? t('state.loading')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: space.xxxl },
});
