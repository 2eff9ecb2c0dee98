import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, radius, size, space, tones } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  primary: { ink: colors.white, ground: colors.primary },
  soft: { ink: colors.primaryDark, ground: colors.tint },
  plain: { ink: colors.primary, ground: undefined },
  plainWhite: { ink: colors.white, ground: undefined },
  white: { ink: colors.primaryDark, ground: colors.white },
  danger: { ink: colors.white, ground: colors.danger },
  softDanger: tones.red,
};

type Props = {
  label: string;
  /** While a promise that it returns is pending, the button shows a spinner. */
  onPress: Action;
  look?: keyof typeof looks;
  icon?: Icon;
  isSmall?: boolean;
  /** For an answer that is given in a hurry. */
  isLarge?: boolean;
  /** For an action that the keyboard can start too. */
  isBusy?: boolean;
  /** Disables the button, and is shown under it. */
  disabledBecause?: string | null | false;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isSmall,
  isLarge,
  isBusy,
  disabledBecause,
  style,
}: Props) {
  const { ink, ground } = looks[look];
  const variant = isSmall ? 'smallStrong' : 'bodyStrong';
  return (
    <>
      <Touchable
        onPress={onPress}
        disabled={Boolean(disabledBecause)}
        style={[
          styles.button,
          isSmall && styles.small,
          isLarge && styles.large,
          { backgroundColor: ground },
          style,
        ]}
      >
        {isRunning => (
          <>
            {isRunning || isBusy ? (
              <ActivityIndicator color={ink} />
            ) : (
              icon && (
                <Glyph
                  icon={icon}
                  color={ink}
                  size={isLarge ? size.iconLarge : size.icon}
                />
              )
            )}
            <Text
              variant={isLarge ? 'subtitle' : variant}
              color={ink}
              isCentred
            >
              {label}
            </Text>
          </>
        )}
      </Touchable>
      {disabledBecause ? (
        <Text variant="small" color={colors.muted} isCentred>
          {disabledBecause}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  small: { minHeight: size.target },
  large: { minHeight: size.buttonLarge },
});
