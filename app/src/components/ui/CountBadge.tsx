import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** A red count in its parent's top right corner. The parent's name says it aloud. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text
        variant="captionStrong"
        color={colors.white}
        allowFontScaling={false}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: size.badge,
    height: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
