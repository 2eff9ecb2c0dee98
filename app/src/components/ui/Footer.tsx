import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../styles/tokens';

/** Holds a screen's main action under its body, within a thumb's reach. */
export function Footer({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.line,
    borderTopColor: colors.border,
    backgroundColor: colors.white,
  },
});
