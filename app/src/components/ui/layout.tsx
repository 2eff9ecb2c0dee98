import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/tokens';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fills?: boolean;
};

export function Column({ gap, fills, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[gap && { gap: space[gap] }, fills && styles.fills, style]}
    />
  );
}

export function Row({
  gap = 'md',
  wraps,
  style,
  ...props
}: Props & { wraps?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wraps && styles.wraps, style]}
    />
  );
}

/** Two things at either end of a line. Short of room, the second drops under the first. */
export function Spread({ style, ...props }: Omit<Props, 'gap'>) {
  return (
    <Column
      {...props}
      style={[styles.row, styles.wraps, styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spread: {
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
