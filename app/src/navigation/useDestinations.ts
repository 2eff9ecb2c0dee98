import type { MenuItem } from '@rotalight/core/agency/menu';
import Calendar from 'react-native-feather/icons/Calendar';
import Clipboard from 'react-native-feather/icons/Clipboard';
import Clock from 'react-native-feather/icons/Clock';
import CreditCard from 'react-native-feather/icons/CreditCard';
import Home from 'react-native-feather/icons/Home';
import MessageCircle from 'react-native-feather/icons/MessageCircle';
import Radio from 'react-native-feather/icons/Radio';
import Search from 'react-native-feather/icons/Search';
import ShoppingBag from 'react-native-feather/icons/ShoppingBag';
import User from 'react-native-feather/icons/User';
import type { Icon } from '../components/ui/Glyph';
import { useUnreadMessageCount } from '../hooks/useChat';
import { useUnreadCount } from '../hooks/useInbox';
import { useLabels } from '../hooks/useLabels';
import { useIsSubcontractor } from '../hooks/usePay';
import { useUnsignedCount } from '../hooks/useTimesheets';
import { navigationRef } from './navigationRef';
import { openTab } from './openTab';

type Destination = {
  icon: Icon;
  label: string;
  count?: number;
  open: () => void;
};

/** Where each entry of the menu and each tab leads, and what waits there. */
export function useDestinations(): Record<MenuItem, Destination> {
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
    chat: {
      icon: MessageCircle,
      label: t('chat'),
      count: useUnreadMessageCount(),
      open: () => openTab('chat'),
    },
    timesheets: {
      icon: Clock,
      label: t('timesheets'),
      count: useUnsignedCount(),
      open: () => navigationRef.navigate('Timesheets'),
    },
    pay: {
      icon: CreditCard,
      label: t(useIsSubcontractor() ? 'invoices' : 'pay'),
      open: () => navigationRef.navigate('Pay'),
    },
    expenses: {
      icon: ShoppingBag,
      label: t('expenses'),
      open: () => navigationRef.navigate('Expenses'),
    },
    reports: {
      icon: Clipboard,
      label: t('reports'),
      open: () => navigationRef.navigate('Reports'),
    },
    news: {
      icon: Radio,
      label: t('news'),
      count: useUnreadCount('news'),
      open: () => navigationRef.navigate('News'),
    },
    profile: {
      icon: User,
      label: t('profile'),
      open: () => navigationRef.navigate('Profile'),
    },
  };
}
