import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  isOwn: boolean;
  photo: ReactNode;
  body: string;
  /** Its time, or how far it has got. */
  note: string;
};

export function Bubble({ isOwn, photo, body, note }: Props) {
  return (
    <Column
      gap="xs"
      style={[styles.bubble, isOwn ? styles.own : styles.theirs]}
    >
      {photo}
      {body ? <Text selectable>{body}</Text> : null}
      <Text variant="caption" color={colors.muted} style={styles.note}>
        {note}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.sheet,
    borderWidth: size.line,
  },
  own: {
    alignSelf: 'flex-end',
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  note: { alignSelf: 'flex-end' },
});
