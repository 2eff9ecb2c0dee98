import { useNavigation, useRoute } from '@react-navigation/native';
import { SECOND_MS, toMs } from '@rotalight/core/time/dates';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import UploadCloud from 'react-native-feather/icons/UploadCloud';
import WifiOff from 'react-native-feather/icons/WifiOff';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useOutbox, useOutboxByState } from '../../hooks/useOutbox';
import { space } from '../../styles/tokens';
import { Notice } from '../ui/Notice';

/** An ordinary send is over sooner, and shouldn't make the screen jump. */
const SLOW_AFTER_MS = 5 * SECOND_MS;

const useIsInOutbox = () => useRoute().name === 'Outbox';

function Strip(
  notice: Pick<ComponentProps<typeof Notice>, 'tone' | 'icon' | 'message'>,
) {
  const navigation = useNavigation();
  const isInOutbox = useIsInOutbox();
  const opensOutbox = useOutbox().length > 0 && !isInOutbox;
  return (
    <Notice
      {...notice}
      onPress={opensOutbox ? () => navigation.navigate('Outbox') : undefined}
      style={styles.strip}
    />
  );
}

function SlowStrip({ since, n }: { since: string; n: number }) {
  const t = useLabels();
  // Either way, as the phone's clock may have been put back.
  const waitedMs = Math.abs(toMs(useNow(SECOND_MS)) - toMs(since));
  if (waitedMs < SLOW_AFTER_MS) return null;
  return (
    <Strip
      tone="amber"
      icon={UploadCloud}
      message={t('outbox.waiting', { n })}
    />
  );
}

/** Says so under the header whenever the phone and the agency are out of step. */
export function SyncStrip() {
  const t = useLabels();
  const isOnline = useIsOnline();
  const { waiting, refused } = useOutboxByState();
  const isInOutbox = useIsInOutbox();
  const [oldest] = waiting;

  if (refused.length > 0 && !isInOutbox) {
    const message = t('outbox.refused', { n: refused.length });
    return <Strip tone="red" icon={AlertCircle} message={message} />;
  }
  if (!isOnline) {
    const message = oldest
      ? t('state.offlineWaiting', { n: waiting.length })
      : t('state.offline');
    return <Strip tone="amber" icon={WifiOff} message={message} />;
  }
  return oldest && <SlowStrip since={oldest.body.at} n={waiting.length} />;
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, borderRadius: 0 },
});
