import { escalatesAt } from '@rotalight/core/safety/checks';
import { SECOND_MS, toMs } from '@rotalight/core/time/dates';
import AlertTriangle from 'react-native-feather/icons/AlertTriangle';
import Check from 'react-native-feather/icons/Check';
import Shield from 'react-native-feather/icons/Shield';
import { TimerDigits } from '../../components/attendance/TimerDigits';
import { EmergencyCallButton } from '../../components/safety/EmergencyCallButton';
import { SafetyFrame } from '../../components/safety/SafetyFrame';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAttendance } from '../../hooks/useAttendance';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useSafety } from '../../hooks/useSafety';
import { useDevice } from '../../hooks/useServices';
import { answerOk } from '../../services/safety/answers';
import type { UnansweredCheck } from '../../services/safety/unansweredChecks';
import { colors } from '../../styles/tokens';

type Props = { check: UnansweredCheck };

/** What follows from not answering. The oldest due check escalates first. */
function Consequence({ check }: Props) {
  const t = useLabels();
  const { isCheckInUnsent } = useAttendance(check.shift);
  const [oldest = check] = useSafety().due;
  const leftMs = toMs(escalatesAt(oldest)) - toMs(useNow(SECOND_MS));
  const whenWatched = leftMs > 0 ? 'welfare.alertIn' : 'welfare.overdue';
  const consequence = isCheckInUnsent ? 'welfare.notWatched' : whenWatched;

  return (
    <>
      <Text color={colors.white} isCentred>
        {t('welfare.at', { site: check.shift.site.name })}
        {'\n'}
        {t(consequence)}
      </Text>
      {consequence === 'welfare.alertIn' && (
        <TimerDigits ms={leftMs} color={colors.white} />
      )}
    </>
  );
}

/** Asks about the newest due check. "I'm OK" answers any before it too. */
export function WelfareCheckScreen({ check }: Props) {
  const t = useLabels();
  const account = useAccount();
  const device = useDevice();
  const { due, askForHelp } = useSafety();

  const buttons = (
    <>
      <Button
        look="white"
        icon={Check}
        label={t('welfare.ok')}
        isLarge
        onPress={() =>
          Promise.all(due.map(each => answerOk(account, device, each)))
        }
      />
      <Button
        look="danger"
        icon={AlertTriangle}
        label={t('help.action')}
        isLarge
        onPress={() => askForHelp({ shift: check.shift, checkId: check.id })}
      />
      <EmergencyCallButton look="plainWhite" />
    </>
  );
  return (
    <SafetyFrame
      ground={colors.primaryDark}
      icon={Shield}
      title={t('welfare.question')}
      buttons={buttons}
    >
      <Consequence check={check} />
    </SafetyFrame>
  );
}
