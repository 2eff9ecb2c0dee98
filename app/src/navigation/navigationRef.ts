import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './AppNavigation';

/** For what opens a screen from outside any screen, such as a notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
