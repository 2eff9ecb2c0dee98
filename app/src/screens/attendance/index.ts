import { CheckInScreen } from './CheckInScreen';
import { ScanScreen } from './ScanScreen';

export const attendanceScreens = { CheckIn: CheckInScreen, Scan: ScanScreen };
