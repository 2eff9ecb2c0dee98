import type { System } from '@rotalight/app/device/types';

export const browserSystem: System = {
  now: () => new Date(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  watchForeground(listener) {
    const tell = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', tell);
    return () => document.removeEventListener('visibilitychange', tell);
  },
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  openSettings() {
    window.alert('A phone opens its settings here.');
    return Promise.resolve();
  },
};
