import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, type } from '../../styles/tokens';

/** Large text settings grow type up to this size, so titles grow less than the rest. */
const LARGEST_FONT = 40;

type Props = TextProps & {
  variant?: keyof typeof type;
  color?: string;
  isCentred?: boolean;
};

export function Text({
  variant = 'body',
  color = colors.text,
  isCentred,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT / type[variant].fontSize}
      {...props}
      style={[
        styles.text,
        type[variant],
        { color },
        isCentred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
