import { createDrawerNavigator } from '@react-navigation/drawer';
import type {
  NavigatorScreenParams,
  StaticScreenProps,
} from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import { colors, size } from '../styles/tokens';
import { Menu } from './Menu';
import { Tabs, type TabParams } from './Tabs';

type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> };

const Drawer = createDrawerNavigator<DrawerParams>();

export const MenuDrawer: ComponentType<
  StaticScreenProps<NavigatorScreenParams<DrawerParams>>
> = () => {
  const screen = useWindowDimensions();
  // It grows with the text, and always leaves a strip to tap it shut.
  const width = Math.min(
    size.drawer * Math.max(screen.fontScale, 1),
    screen.width - size.target,
  );
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => (
        <Menu onLeave={() => navigation.closeDrawer()} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        drawerStyle: { width },
      }}
    >
      <Drawer.Screen name="Tabs" component={Tabs} />
    </Drawer.Navigator>
  );
};
