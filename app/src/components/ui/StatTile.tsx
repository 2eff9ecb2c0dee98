import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, size, space, tones, type Tone } from '../../styles/tokens';
import { Card } from './Card';
import type { Icon } from './Glyph';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

const MOST_TEXT_SCALE_IN_PAIRS = 1.3;

type Props = {
  icon: Icon;
  tone: Tone;
  count: number;
  label: string;
  onPress: Action;
};

/** A count on Home. Two share a line unless text is large, and a nought is grey. */
export function StatTile({ icon, tone, count, label, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      onPress={onPress}
      style={[
        styles.tile,
        fontScale > MOST_TEXT_SCALE_IN_PAIRS && styles.alone,
        count > 0 && { borderLeftColor: tones[tone].ink },
      ]}
    >
      <IconTile icon={icon} tone={count > 0 ? tone : 'grey'} />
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
    paddingRight: space.sm,
    borderLeftWidth: size.accentLine,
  },
  alone: { flexBasis: '100%' },
});
