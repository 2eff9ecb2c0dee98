import { useNavigation } from '@react-navigation/native';
import Clipboard from 'react-native-feather/icons/Clipboard';
import Clock from 'react-native-feather/icons/Clock';
import MapPin from 'react-native-feather/icons/MapPin';
import MessageCircle from 'react-native-feather/icons/MessageCircle';
import Shield from 'react-native-feather/icons/Shield';
import ShoppingBag from 'react-native-feather/icons/ShoppingBag';
import type { Icon } from '../components/ui/Glyph';
import type { Write } from '../services/outbox/writeKinds';
import { useFormat } from './useAgency';
import { useMyShifts } from './useShifts';

type Origin = {
  icon: Icon;
  /** Tells the write from others of its kind. */
  detail?: string;
  open?: () => void;
};

/** Where a write was made, and the way back there. */
export function useWriteOrigin({ kind, body }: Write): Origin {
  const format = useFormat();
  const navigation = useNavigation();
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
        open: () => navigation.navigate('Timesheet', { shiftId: body.shiftId }),
      };
    case 'expense':
      return {
        icon: ShoppingBag,
        detail: `${format.money(body.amount, body.currency)}, ${body.description}`,
        open: () => navigation.navigate('ExpenseForm', { writeId: body.id }),
      };
    case 'report':
      return {
        icon: Clipboard,
        detail: body.form.title,
        open: () =>
          navigation.navigate('ReportForm', {
            formId: body.formId,
            writeId: body.id,
          }),
      };
    case 'message':
      return {
        icon: MessageCircle,
        detail: body.body,
        open: () =>
          navigation.navigate('Thread', {
            conversationId: body.conversationId,
          }),
      };
    case 'checkIn':
    case 'checkOut':
    case 'scan':
      return {
        icon: MapPin,
        detail: describeShift(body.shiftId),
        open: () => navigation.navigate('Shift', { shiftId: body.shiftId }),
      };
    case 'welfareOk':
    case 'help':
    case 'helpPosition':
      return { icon: Shield };
  }
}
