import type { ShiftDetail } from '@rotalight/core/shifts/schemas';

export const TimesheetButton: (props: { shift: ShiftDetail }) => null = () =>
  null;
