import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useChatDestination } from '../../navigation/destinations/chat';
import { StatTile } from '../ui/StatTile';

export function UnreadMessagesTile() {
  const t = useLabels();
  const { icon, count, open } = useChatDestination();
  if (!useIsModuleOn('chat')) return null;
  return (
    <StatTile
      icon={icon}
      tone="blue"
      count={count}
      label={t('chat.unread')}
      onPress={open}
    />
  );
}
