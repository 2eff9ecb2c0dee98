import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, size } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';
import { Touchable } from './Touchable';

type Props = {
  icon: Icon;
  /** Its name for a screen reader. */
  label: string;
  onPress: Action;
  color?: string;
  /** A badge to lay over the icon. */
  children?: ReactNode;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  children,
}: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Glyph icon={icon} color={color} size={size.iconLarge} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
