import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useLabels } from '../../hooks/useLabels';
import { colors, radius, space } from '../../styles/tokens';
import { Button } from './Button';
import { Text } from './Text';

type Props = { title: string; onCancel: () => void; children: ReactNode };

/** A question at the foot of the screen. */
export function Dialog({ title, onCancel, children }: Props) {
  const t = useLabels();
  useBackButton(onCancel);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable aria-hidden onPress={onCancel} style={styles.outside} />
      <SafeAreaView edges={['bottom']} style={styles.panel}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Button look="soft" label={t('action.cancel')} onPress={onCancel} />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  outside: { flex: 1 },
  panel: {
    maxHeight: '85%',
    gap: space.sm,
    padding: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  content: { gap: space.lg, paddingTop: space.xs },
});
