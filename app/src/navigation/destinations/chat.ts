import MessageCircle from 'react-native-feather/icons/MessageCircle';
import { useUnreadMessageCount } from '../../hooks/useChat';
import { useLabels } from '../../hooks/useLabels';
import { openTab } from '../openTab';
import type { Destination } from './Destination';

export function useChatDestination(): Required<Destination> {
  const t = useLabels();
  return {
    icon: MessageCircle,
    label: t('chat'),
    count: useUnreadMessageCount(),
    open: () => openTab('chat'),
  };
}
