import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, type } from '../../styles/tokens';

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
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
