import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAgency } from '../hooks/useAgency';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { FindShiftsScreen } from '../screens/shifts/FindShiftsScreen';
import { TabBar } from './TabBar';

/** Named as their entries in the menu are. */
export type TabParams = Record<
  'home' | 'schedule' | 'findShifts' | 'chat',
  undefined
>;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const { enabledModules } = useAgency().config;
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="home" component={HomeScreen} />
      {enabledModules.includes('schedule') && (
        <Tab.Screen name="schedule" component={ScheduleScreen} />
      )}
      {enabledModules.includes('findShifts') && (
        <Tab.Screen name="findShifts" component={FindShiftsScreen} />
      )}
      {enabledModules.includes('chat') && (
        <Tab.Screen name="chat" component={ChatScreen} />
      )}
    </Tab.Navigator>
  );
}
