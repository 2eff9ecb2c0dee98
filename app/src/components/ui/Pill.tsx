import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../styles/tokens';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <Text variant="captionStrong" color={ink} isCentred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
