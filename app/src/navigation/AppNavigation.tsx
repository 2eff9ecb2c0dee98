import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { colors } from '../styles/tokens';
import { navigationRef } from './navigationRef';
import { screens } from './screens';

const Stack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens,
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
