import type {
  Attendance,
  CheckIn,
  CheckOut,
  Scan,
} from '@rotalight/core/attendance/schemas';
import type { Sender, WriteKind } from '../outbox/WriteKind';
import { changeMyShifts } from '../shifts/shiftCache';

function postingTo(path: string) {
  return async ({ api, queryClient }: Sender, body: object) => {
    const attendance = await api.post<Attendance>(path, body);
    changeMyShifts(queryClient, shifts =>
      shifts.map(shift =>
        shift.id === attendance.shiftId ? { ...shift, attendance } : shift,
      ),
    );
  };
}

const checkIn: WriteKind<CheckIn> = {
  lane: 'safety',
  label: 'checkIn',
  send: postingTo('/attendance'),
};

const checkOut: WriteKind<CheckOut> = {
  lane: 'safety',
  label: 'checkOut',
  send: postingTo('/attendance/check-out'),
};

const scan: WriteKind<Scan> = {
  lane: 'safety',
  label: 'checkpoint',
  send: postingTo('/attendance/scan'),
};

export const attendanceWrites = { checkIn, checkOut, scan };
