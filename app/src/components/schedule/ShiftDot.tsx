import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';

type Props = { isRequest?: boolean; color?: string };

/** Filled for a shift, and hollow for one that is only requested. */
export function ShiftDot({ isRequest, color = colors.primary }: Props) {
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color },
        !isRequest && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    borderWidth: size.line,
  },
});
