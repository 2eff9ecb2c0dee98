import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { attendanceScreens } from '../screens/attendance';
import { chatScreens } from '../screens/chat';
import { expenseScreens } from '../screens/expenses';
import { FileScreen } from '../screens/files/FileScreen';
import { newsScreens } from '../screens/news';
import { notificationScreens } from '../screens/notifications';
import { outboxScreens } from '../screens/outbox';
import { payScreens } from '../screens/pay';
import { profileScreens } from '../screens/profile';
import { reportScreens } from '../screens/reports';
import { scheduleScreens } from '../screens/schedule';
import { shiftScreens } from '../screens/shifts';
import { timesheetScreens } from '../screens/timesheets';
import { colors } from '../styles/tokens';
import { MenuDrawer } from './MenuDrawer';
import { navigationRef } from './navigationRef';

const Stack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Main: MenuDrawer,
    File: FileScreen,
    ...shiftScreens,
    ...attendanceScreens,
    ...scheduleScreens,
    ...timesheetScreens,
    ...outboxScreens,
    ...expenseScreens,
    ...reportScreens,
    ...chatScreens,
    ...newsScreens,
    ...notificationScreens,
    ...payScreens,
    ...profileScreens,
  },
});

/** Each screen's params, read from its props. They type every `navigate`. */
export type StackParams = StaticParamList<typeof Stack>;
type RootStack = typeof Stack;

declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}

const Navigation = createStaticNavigation(Stack);

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.white,
  },
};

export function AppNavigation() {
  return <Navigation ref={navigationRef} theme={theme} />;
}
