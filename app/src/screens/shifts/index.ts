import { ReleaseScreen } from './ReleaseScreen';
import { ShiftScreen } from './ShiftScreen';

export const shiftScreens = { Shift: ShiftScreen, Release: ReleaseScreen };
