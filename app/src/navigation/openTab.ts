import { navigationRef } from './navigationRef';
import type { TabParams } from './Tabs';

/** Goes to a tab from anywhere, closing the screens that lie over it. */
export function openTab(tab: keyof TabParams): void {
  navigationRef.navigate(
    'Main',
    { screen: 'Tabs', params: { screen: tab } },
    { pop: true },
  );
}
