import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import ChevronRight from 'react-native-feather/icons/ChevronRight';
import type { Action } from '../../hooks/useAction';
import { radius, size, space, tones, type Tone } from '../../styles/tokens';
import { Glyph, type Icon } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  tone: Tone;
  icon: Icon;
  message: string;
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
};

/** A tinted line that says how things stand. */
export function Notice({ tone, icon, message, onPress, style }: Props) {
  const { ink, ground } = tones[tone];
  const frame = [styles.notice, { backgroundColor: ground }, style];
  const content = (
    <>
      <Glyph icon={icon} color={ink} size={size.iconSmall} />
      <Text variant="small" color={ink} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View aria-live="polite" style={frame}>
        {content}
      </View>
    );

  return (
    <Touchable onPress={onPress} style={[frame, styles.tappable]}>
      {content}
      <Glyph icon={ChevronRight} color={ink} size={size.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.inner,
  },
  tappable: { minHeight: size.target },
  message: { flex: 1 },
});
