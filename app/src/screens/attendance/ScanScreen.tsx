import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { useRef, useState } from 'react';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import Maximize from 'react-native-feather/icons/Maximize';
import { Viewfinder } from '../../components/attendance/Viewfinder';
import { Screen } from '../../components/shell/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import { useAttendance } from '../../hooks/useAttendance';
import { useLabels } from '../../hooks/useLabels';
import { useShift } from '../../hooks/useShifts';
import { findCheckpoint } from '../../services/attendance/findCheckpoint';
import { showToast } from '../../utils/showToast';

type Props = { shift: ShiftDetail; refetch: () => Promise<unknown> };

function Scan({ shift, refetch }: Props) {
  const t = useLabels();
  const navigation = useNavigation();
  const { scan } = useAttendance(shift);
  const codeInView = useRef('');
  const [wrongCode, setWrongCode] = useState<string | null>(null);

  // An action runs once at a time, so a code that stays in view is recorded once.
  const { run: readCode } = useAction(async () => {
    const code = codeInView.current;
    const checkpoint = findCheckpoint(shift, code);
    if (checkpoint) {
      await scan(code);
      navigation.goBack();
      showToast('success', t('scan.done', { label: checkpoint.label }));
    } else if (code !== wrongCode) {
      setWrongCode(code);
      // It may be a checkpoint that was added since the phone last looked.
      void refetch();
    }
  });

  function see(code: string) {
    codeInView.current = code;
    if (navigation.isFocused()) readCode();
  }

  return (
    <Viewfinder onScan={see}>
      {wrongCode === null ? (
        <Notice tone="blue" icon={Maximize} message={t('scan.hint')} />
      ) : (
        <Notice
          tone="red"
          icon={AlertCircle}
          message={t('error.wrong_checkpoint')}
        />
      )}
    </Viewfinder>
  );
}

export function ScanScreen({ route }: StaticScreenProps<{ shiftId: string }>) {
  const t = useLabels();
  const query = useShift(route.params.shiftId);
  return (
    <Screen title={t('scan.action')}>
      <Loaded query={query}>
        {shift => <Scan shift={shift} refetch={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
