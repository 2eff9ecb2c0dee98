import { ShiftScreen } from './ShiftScreen';

export const shiftScreens = { Shift: ShiftScreen };
