import type { SiteMapProps } from '@rotalight/app/device/types';
import {
  colors,
  radius,
  size,
  space,
  tones,
} from '@rotalight/app/styles/tokens';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

/** A drawing of a site in its fence, with no tiles behind it. */
export function createMap(canDraw: () => boolean) {
  function SiteMap({ onUnavailable }: SiteMapProps) {
    const giveUp = useEffectEvent(onUnavailable);
    useEffect(() => {
      if (!canDraw()) giveUp();
    }, []);

    return (
      <View testID="site-map" style={styles.ground}>
        <View style={styles.fence}>
          <View style={styles.site} />
        </View>
      </View>
    );
  }

  return { SiteMap };
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  ground: {
    ...centred,
    flex: 1,
    padding: space.lg,
    backgroundColor: tones.grey.ground,
  },
  fence: {
    ...centred,
    height: '100%',
    aspectRatio: 1,
    borderRadius: radius.pill,
    borderWidth: size.line,
    borderColor: colors.primary,
    backgroundColor: colors.primaryLight,
  },
  site: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    borderWidth: size.accentLine,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
});
