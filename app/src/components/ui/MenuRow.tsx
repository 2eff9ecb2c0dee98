import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, size, space } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  icon?: Icon;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
  onPress: Action;
};

/** A line of a menu, a choice or a list of settings. */
export function MenuRow({
  icon,
  label,
  detail,
  isDestructive,
  trailing,
  ...props
}: Props) {
  const color = isDestructive ? colors.danger : undefined;
  return (
    <Touchable {...props} style={styles.row}>
      {icon && <Glyph icon={icon} color={color} />}
      <Column fills>
        <Text color={color}>{label}</Text>
        {detail ? (
          <Text variant="small" color={colors.muted}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.iconHuge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
  },
});
