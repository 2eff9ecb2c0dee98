import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/ui/CountBadge';
import { Glyph } from '../components/ui/Glyph';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useLabels } from '../hooks/useLabels';
import { colors, radius, size, space } from '../styles/tokens';
import type { TabParams } from './Tabs';
import { useDestinations } from './useDestinations';

/** Four labels share the width, so they grow less than other text does. */
const MOST_TEXT_SCALE = 1.3;

export function TabBar({ state, insets }: BottomTabBarProps) {
  const t = useLabels();
  const destinations = useDestinations();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const {
          icon,
          label,
          count = 0,
          open,
        } = destinations[route.name as keyof TabParams];
        const isCurrent = index === state.index;
        const color = isCurrent ? colors.primaryDark : colors.muted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              count ? t('unread.named', { name: label, n: count }) : undefined
            }
            aria-selected={isCurrent}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.pill, isCurrent && styles.currentPill]}>
              <Glyph icon={icon} color={color} />
              <CountBadge count={count} />
            </View>
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={2}
              isCentred
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.line,
    borderTopColor: colors.border,
    backgroundColor: colors.white,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  pill: {
    width: size.field,
    height: space.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  currentPill: { backgroundColor: colors.primaryLight },
});
