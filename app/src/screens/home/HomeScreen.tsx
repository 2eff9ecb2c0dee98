import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { CurrentShiftCard } from '../../components/attendance/CurrentShiftCard';
import { ComingUp } from '../../components/home/ComingUp';
import { NoShifts } from '../../components/home/NoShifts';
import { Tiles } from '../../components/home/Tiles';
import { PasskeyOffer } from '../../components/profile/PasskeyOffer';
import { HelpButton } from '../../components/safety/HelpButton';
import {
  HelpBanner,
  SafetyBanners,
} from '../../components/safety/SafetyBanners';
import { Screen } from '../../components/shell/Screen';
import { Footer } from '../../components/ui/Footer';
import { Column } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Logo } from '../../components/ui/Logo';
import { Scroll } from '../../components/ui/Scroll';
import { useAccount } from '../../hooks/useAccount';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useMyShifts } from '../../hooks/useShifts';
import { isRunning, isUpcoming } from '../../services/shifts/shiftState';
import { size } from '../../styles/tokens';

function Today({ shifts }: { shifts: ShiftDetail[] }) {
  const { queryClient } = useAccount();
  const now = useNow();
  const upcoming = shifts.filter(shift => isUpcoming(shift, now));
  const current =
    shifts.find(isRunning) ??
    upcoming.find(shift => shift.status === 'assigned');

  return (
    <Scroll onRefresh={() => queryClient.invalidateQueries()}>
      <SafetyBanners />
      {current ? <CurrentShiftCard shift={current} /> : <NoShifts />}
      <Tiles />
      <PasskeyOffer />
      <ComingUp shifts={upcoming.filter(shift => shift !== current)} />
    </Scroll>
  );
}

export function HomeScreen() {
  const t = useLabels();
  const myShifts = useMyShifts();
  return (
    <Screen title={t('appName')} mark={<Logo size={size.iconLarge} />}>
      <Column fills>
        <Loaded query={myShifts}>{shifts => <Today shifts={shifts} />}</Loaded>
      </Column>
      {/* Until it knows their shifts, the phone can't tell that they aren't on one. */}
      {!myShifts.data && (
        <Footer>
          <HelpBanner />
          <HelpButton />
        </Footer>
      )}
    </Screen>
  );
}
