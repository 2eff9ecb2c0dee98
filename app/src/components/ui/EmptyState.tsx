import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';
import { Column } from './layout';
import { Text } from './Text';

type Props = {
  icon: Icon;
  title: string;
  hint?: string;
  /** The button for the next step. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <Column gap="lg" style={styles.state}>
      <View style={styles.disc}>
        <Glyph icon={icon} size={size.iconHuge} />
      </View>
      <Column gap="xs">
        <Text variant="heading" isCentred>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" color={colors.muted} isCentred>
            {hint}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    padding: space.xxl,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  actions: { minWidth: '60%' },
});
