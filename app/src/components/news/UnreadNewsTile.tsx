import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useNewsDestination } from '../../navigation/destinations/news';
import { StatTile } from '../ui/StatTile';

export function UnreadNewsTile() {
  const t = useLabels();
  const { icon, count, open } = useNewsDestination();
  if (!useIsModuleOn('news')) return null;
  return (
    <StatTile
      icon={icon}
      tone="green"
      count={count}
      label={t('news.unread')}
      onPress={open}
    />
  );
}
