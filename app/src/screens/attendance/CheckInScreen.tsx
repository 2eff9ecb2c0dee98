import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { isInsideFence } from '@rotalight/core/attendance/fence';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { OffSiteForm } from '../../components/attendance/OffSiteForm';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { Loaded } from '../../components/ui/Loaded';
import { Loading } from '../../components/ui/Loading';
import { useAction } from '../../hooks/useAction';
import { useAttendance } from '../../hooks/useAttendance';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { useShift } from '../../hooks/useShifts';
import { locate, type Whereabouts } from '../../services/attendance/locate';
import { showToast } from '../../utils/showToast';

function CheckIn({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const navigation = useNavigation();
  const { location } = useDevice();
  const { checkIn } = useAttendance(shift);
  const [whereabouts, setWhereabouts] = useState<Whereabouts | null>(null);
  const [hasReason, setHasReason] = useState(false);
  const leaveSaved = useDiscardGuard(hasReason);

  async function finish(found: Whereabouts, reason?: string) {
    // The worker may have gone back, or checked in with a reason, meanwhile.
    if (!navigation.isFocused()) return;
    await checkIn(typeof found === 'string' ? null : found, reason);
    leaveSaved();
    showToast('success', t('checkIn.done'));
  }

  async function attempt() {
    const found = await locate(location);
    if (typeof found !== 'string' && isInsideFence(shift.site, found))
      await finish(found);
    else setWhereabouts(found);
  }

  const firstAttempt = useAction(() =>
    attempt().catch((error: unknown) => {
      navigation.goBack();
      throw error;
    }),
  );
  const begin = useEffectEvent(firstAttempt.run);
  useEffect(() => begin(), []);

  if (whereabouts) {
    return (
      <OffSiteForm
        site={shift.site}
        whereabouts={whereabouts}
        onTryAgain={attempt}
        onChangeReason={reason => setHasReason(reason !== '')}
        onSubmit={reason => finish(whereabouts, reason)}
      />
    );
  }
  return (
    <>
      <Loading message={t('checkIn.locating')} />
      <Footer>
        <Button
          look="soft"
          label={t('checkIn.skipPosition')}
          onPress={() => setWhereabouts('noFix')}
        />
      </Footer>
    </>
  );
}

export function CheckInScreen({
  route,
}: StaticScreenProps<{ shiftId: string }>) {
  const t = useLabels();
  const query = useShift(route.params.shiftId);
  return (
    <Screen title={t('checkIn')}>
      <Loaded query={query}>{shift => <CheckIn shift={shift} />}</Loaded>
    </Screen>
  );
}
