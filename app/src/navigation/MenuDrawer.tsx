import { createDrawerNavigator } from '@react-navigation/drawer';
import type {
  NavigatorScreenParams,
  StaticScreenProps,
} from '@react-navigation/native';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { colors, size } from '../styles/tokens';
import { Menu } from './Menu';
import { Tabs, type TabParams } from './Tabs';

type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> };

const Drawer = createDrawerNavigator<DrawerParams>();

export const MenuDrawer: ComponentType<
  StaticScreenProps<NavigatorScreenParams<DrawerParams>>
> = () => (
  <Drawer.Navigator
    drawerContent={({ navigation }) => (
      <Menu onLeave={() => navigation.closeDrawer()} />
    )}
    screenOptions={{
      headerShown: false,
      drawerType: 'front',
      overlayColor: colors.scrim,
      drawerStyle: styles.drawer,
    }}
  >
    <Drawer.Screen name="Tabs" component={Tabs} />
  </Drawer.Navigator>
);

const styles = StyleSheet.create({
  drawer: { width: size.drawer },
});
