import AlertTriangle from 'react-native-feather/icons/AlertTriangle';
import BellOff from 'react-native-feather/icons/BellOff';
import CheckCircle from 'react-native-feather/icons/CheckCircle';
import UploadCloud from 'react-native-feather/icons/UploadCloud';
import type { NotificationPermissions } from '../../device/types';
import { useAlarmPermissions } from '../../hooks/useAlarmPermissions';
import { useLabels } from '../../hooks/useLabels';
import { useWrites } from '../../hooks/useOutbox';
import { useSafety } from '../../hooks/useSafety';
import { useDevice } from '../../hooks/useServices';
import { useMyShifts } from '../../hooks/useShifts';
import { Notice } from '../ui/Notice';

type Permission = keyof NotificationPermissions;

const byImportance: Permission[] = [
  'notifications',
  'exactAlarms',
  'fullScreen',
];

export function HelpBanner() {
  const t = useLabels();
  const { help, showHelp } = useSafety();
  if (!help) return null;

  const isAcknowledged = help === 'acknowledged';
  return (
    <Notice
      tone={isAcknowledged ? 'green' : 'red'}
      icon={isAcknowledged ? CheckCircle : AlertTriangle}
      message={t(`help.${help}Banner`)}
      onPress={showHelp}
    />
  );
}

/** The phone stops asking at a check-out, but the agency waits until it hears. */
function CheckOutBanner() {
  const t = useLabels();
  const { data: shifts = [] } = useMyShifts();
  const unsent = useWrites('checkOut').filter(write => !write.refusal);
  const isStillWatched = shifts.some(
    ({ id, attendance }) =>
      attendance?.welfareIntervalMin &&
      unsent.some(({ body }) => body.shiftId === id),
  );
  if (!isStillWatched) return null;

  return (
    <Notice
      tone="amber"
      icon={UploadCloud}
      message={t('welfare.checkOutUnsent')}
    />
  );
}

function PermissionBanner() {
  const t = useLabels();
  const { notifications } = useDevice();
  const { permissions, askToNotify } = useAlarmPermissions();
  const missing = permissions && byImportance.find(name => !permissions[name]);
  if (!missing) return null;

  async function allow(permission: Permission) {
    // iOS has no setting to open until the app has asked once.
    if (permission === 'notifications' && (await askToNotify())) return;
    await notifications.openSetting(permission);
  }

  return (
    <Notice
      tone="amber"
      icon={BellOff}
      message={t(`permission.${missing}`)}
      onPress={() => allow(missing)}
    />
  );
}

export function SafetyBanners() {
  return (
    <>
      <HelpBanner />
      <CheckOutBanner />
      <PermissionBanner />
    </>
  );
}
