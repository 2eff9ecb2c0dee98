import { CheckInScreen } from './CheckInScreen';

export const attendanceScreens = { CheckIn: CheckInScreen };
