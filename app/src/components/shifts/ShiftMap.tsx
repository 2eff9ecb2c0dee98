import type { Site } from '@rotalight/core/sites/schemas';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapPin from 'react-native-feather/icons/MapPin';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { colors, radius } from '../../styles/tokens';
import { wordDistance } from '../../utils/wording';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Summary } from '../ui/Summary';

/** The site in its fence or, when the map can't be drawn, the same in words. */
export function ShiftMap({ site }: { site: Site }) {
  const t = useLabels();
  const { SiteMap } = useDevice().map;
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (isUnavailable) {
    return (
      <Card>
        <Summary
          leading={<IconTile icon={MapPin} />}
          title={`${site.lat.toFixed(5)}, ${site.lng.toFixed(5)}`}
          detail={t('shift.fence', {
            radius: wordDistance(t, site.geofenceRadiusM),
          })}
        />
      </Card>
    );
  }
  return (
    <View
      role="img"
      aria-label={t('shift.map', { site: site.name })}
      style={styles.map}
    >
      <SiteMap fence={site} onUnavailable={() => setIsUnavailable(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: 9 / 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
