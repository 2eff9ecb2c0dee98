import { AppState, Linking } from 'react-native';
import type { System } from '../types';

export const system: System = {
  now: () => new Date(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a permission prompt, with the app still in view.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
