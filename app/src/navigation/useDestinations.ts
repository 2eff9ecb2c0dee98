import type { MenuItem } from '@rotalight/core/agency/menu';
import Calendar from 'react-native-feather/icons/Calendar';
import Home from 'react-native-feather/icons/Home';
import Search from 'react-native-feather/icons/Search';
import type { Icon } from '../components/ui/Glyph';
import { useLabels } from '../hooks/useLabels';
import { openTab } from './openTab';

type Destination = {
  icon: Icon;
  label: string;
  count?: number;
  open: () => void;
};

/** Where each entry of the menu and each tab leads, and what waits there. */
export function useDestinations(): Partial<Record<MenuItem, Destination>> {
  const t = useLabels();
  return {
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
