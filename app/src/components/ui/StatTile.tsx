import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, size, space, tones, type Tone } from '../../styles/tokens';
import { Card } from './Card';
import type { Icon } from './Glyph';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

type Props = {
  icon: Icon;
  tone: Tone;
  count: number;
  label: string;
  onPress: Action;
};

/** A count on Home. Two fit on a line. */
export function StatTile({ icon, tone, count, label, onPress }: Props) {
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, { borderLeftColor: tones[tone].ink }]}
    >
      <IconTile icon={icon} tone={tone} />
      <Column fills>
        <Text variant="heading">{count}</Text>
        <Text variant="caption" color={colors.muted}>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderLeftWidth: size.accentLine,
  },
});
