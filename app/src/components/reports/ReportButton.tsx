import type { ShiftDetail } from '@rotalight/core/shifts/schemas';

export const ReportButton: (props: { shift: ShiftDetail }) => null = () => null;
