import { StyleSheet, View } from 'react-native';
import { radius, size, tones, type Tone } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';

export function IconTile({ icon, tone = 'blue' }: { icon: Icon; tone?: Tone }) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: ground }]}>
      <Glyph icon={icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
  },
});
