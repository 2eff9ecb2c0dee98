import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';

type Props = {
  icon: Icon;
  isFocused?: boolean;
  isInvalid: boolean;
  children: ReactNode;
};

export function FieldBox({ icon, isFocused, isInvalid, children }: Props) {
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <View style={styles.icon}>
        <Glyph icon={icon} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.primaryLight,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: {
    height: size.field - 2 * size.line,
    justifyContent: 'center',
    paddingLeft: space.lg,
  },
});
