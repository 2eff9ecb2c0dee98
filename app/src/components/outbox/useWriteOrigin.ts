import { useNavigation } from '@react-navigation/native';
import Clock from 'react-native-feather/icons/Clock';
import MapPin from 'react-native-feather/icons/MapPin';
import { useFormat } from '../../hooks/useAgency';
import { useMyShifts } from '../../hooks/useShifts';
import type { Write } from '../../services/outbox/writeKinds';
import type { Icon } from '../ui/Glyph';

type Origin = {
  icon: Icon;
  /** Tells the write from others of its kind. */
  detail?: string;
  open?: () => void;
};

/** Where a write was made, and the way back there. */
export function useWriteOrigin({ kind, body }: Write): Origin {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { data: myShifts } = useMyShifts();

  function describeShift(shiftId: string) {
    const shift = myShifts?.find(({ id }) => id === shiftId);
    if (!shift) return undefined;
    const day = format.day(shift.startAt, 'short', shift.site.timeZone);
    return `${shift.role}, ${shift.site.name}, ${day}`;
  }

  switch (kind) {
    case 'timesheet':
      return {
        icon: Clock,
        detail:
          describeShift(body.shiftId) ?? format.day(body.startAt, 'short'),
        open: () => navigate('Timesheet', { shiftId: body.shiftId }),
      };
    default: {
      const { shiftId } = body;
      if (!shiftId) return { icon: MapPin };
      return {
        icon: MapPin,
        detail: describeShift(shiftId),
        open: () => navigate('Shift', { shiftId }),
      };
    }
  }
}
