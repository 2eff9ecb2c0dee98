import { StyleSheet } from 'react-native';
import WifiOff from 'react-native-feather/icons/WifiOff';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLabels } from '../../hooks/useLabels';
import { useOutbox } from '../../hooks/useOutbox';
import { space } from '../../styles/tokens';
import { Notice } from '../ui/Notice';

export function SyncStrip() {
  const t = useLabels();
  const isOnline = useIsOnline();
  const waiting = useOutbox().filter(write => !write.refusal).length;
  if (isOnline) return null;

  const message = t(waiting ? 'state.offlineWaiting' : 'state.offline', {
    n: waiting,
  });
  return (
    <Notice
      tone="amber"
      icon={WifiOff}
      message={message}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, borderRadius: 0 },
});
