import { StyleSheet } from 'react-native';
import { useAgency } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useDestinations } from '../../navigation/useDestinations';
import { ExpiringDocumentsTile } from '../profile/ExpiringDocumentsTile';
import { Row } from '../ui/layout';
import { StatTile } from '../ui/StatTile';

const counted = [
  { module: 'chat', tone: 'blue', label: 'chat.unread' },
  { module: 'news', tone: 'green', label: 'news.unread' },
  { module: 'timesheets', tone: 'amber', label: 'timesheets.unsigned' },
] as const;

/** What waits for the worker, with the same counts as the menu. */
export function Tiles() {
  const t = useLabels();
  const destinations = useDestinations();
  const { enabledModules } = useAgency().config;
  const shown = counted.filter(tile => enabledModules.includes(tile.module));

  return (
    <Row gap="sm" wraps style={styles.tiles}>
      {shown.map(({ module, tone, label }) => {
        const { icon, count = 0, open } = destinations[module];
        return (
          <StatTile
            key={module}
            icon={icon}
            tone={tone}
            count={count}
            label={t(label)}
            onPress={open}
          />
        );
      })}
      <ExpiringDocumentsTile />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
