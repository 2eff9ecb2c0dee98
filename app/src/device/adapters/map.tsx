import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import type { Fence } from '@rotalight/core/attendance/fence';
import { circle } from '@turf/circle';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, opacity, size, space } from '../../styles/tokens';
import type { SiteMapProps } from '../types';

const LOAD_TIMEOUT_MS = 10_000;

export function createMap(token: string | null) {
  if (token === null) return { SiteMap: NoMap };

  // Started by the first map, because starting Mapbox would slow every launch.
  let started: Promise<void> | undefined;
  const start = () =>
    (started ??= setAccessToken(token).then(() => setTelemetryEnabled(false)));

  function SiteMap(props: SiteMapProps) {
    const [isStarted, setIsStarted] = useState(false);
    useEffect(() => void start().then(() => setIsStarted(true)), []);
    return isStarted ? <TiledMap {...props} /> : null;
  }

  return { SiteMap };
}

/** A Mapbox view with no token crashes the app. */
function NoMap({ onUnavailable }: SiteMapProps) {
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => giveUp(), []);
  return null;
}

function TiledMap({ fence, onUnavailable }: SiteMapProps) {
  const [isLoaded, setIsLoaded] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);

  // Android never reports a loading error, so silence counts as one.
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => giveUp(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <MapView
      style={styles.map}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onMapLoadingError={onUnavailable}
    >
      <FenceLayers fence={fence} />
    </MapView>
  );
}

function FenceLayers({ fence }: { fence: Fence }) {
  const centre = [fence.lng, fence.lat];
  const outline = circle(centre, fence.geofenceRadiusM, { units: 'meters' });
  const points = outline.geometry.coordinates.flat();
  const lngs = points.map(([lng = fence.lng]) => lng);
  const lats = points.map(([, lat = fence.lat]) => lat);
  const bounds = {
    ne: [Math.max(...lngs), Math.max(...lats)],
    sw: [Math.min(...lngs), Math.min(...lats)],
  };

  return (
    <>
      <Camera bounds={bounds} padding={padding} animationMode="none" />
      <ShapeSource id="fence" shape={outline}>
        <FillLayer id="fence-area" style={layers.area} />
        <LineLayer id="fence-edge" style={layers.edge} />
      </ShapeSource>
      <ShapeSource id="site" shape={{ type: 'Point', coordinates: centre }}>
        <CircleLayer id="site-dot" style={layers.dot} />
      </ShapeSource>
    </>
  );
}

const padding = {
  paddingTop: space.lg,
  paddingRight: space.lg,
  paddingBottom: space.lg,
  paddingLeft: space.lg,
};

const layers = {
  area: { fillColor: colors.primaryLight, fillOpacity: opacity.disabled },
  edge: { lineColor: colors.primary, lineWidth: size.line },
  dot: {
    circleRadius: space.sm,
    circleColor: colors.primary,
    circleStrokeWidth: size.accentLine,
    circleStrokeColor: colors.white,
  },
};

const styles = StyleSheet.create({ map: { flex: 1 } });
