import type { MenuItem } from '@rotalight/core/agency/menu';
import Calendar from 'react-native-feather/icons/Calendar';
import Home from 'react-native-feather/icons/Home';
import Search from 'react-native-feather/icons/Search';
import { useLabels } from '../hooks/useLabels';
import { useChatDestination } from './destinations/chat';
import type { Destination } from './destinations/Destination';
import { useExpensesDestination } from './destinations/expenses';
import { useNewsDestination } from './destinations/news';
import { usePayDestination } from './destinations/pay';
import { useProfileDestination } from './destinations/profile';
import { useReportsDestination } from './destinations/reports';
import { useTimesheetsDestination } from './destinations/timesheets';
import { openTab } from './openTab';

/** Where each entry of the menu and each tab leads, and what waits there. */
export function useDestinations(): Partial<Record<MenuItem, Destination>> {
  const t = useLabels();
  return {
    chat: useChatDestination(),
    timesheets: useTimesheetsDestination(),
    pay: usePayDestination(),
    expenses: useExpensesDestination(),
    reports: useReportsDestination(),
    news: useNewsDestination(),
    profile: useProfileDestination(),
    home: { icon: Home, label: t('home'), open: () => openTab('home') },
    schedule: {
      icon: Calendar,
      label: t('schedule'),
      open: () => openTab('schedule'),
    },
    findShifts: {
      icon: Search,
      label: t('findShifts'),
      open: () => openTab('findShifts'),
    },
  };
}
