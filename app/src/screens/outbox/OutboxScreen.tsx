import CheckCircle from 'react-native-feather/icons/CheckCircle';
import RefreshCw from 'react-native-feather/icons/RefreshCw';
import { WriteCard } from '../../components/outbox/WriteCard';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { List } from '../../components/ui/List';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { useLabels } from '../../hooks/useLabels';
import { useOutboxByState } from '../../hooks/useOutbox';
import { colors } from '../../styles/tokens';

export function OutboxScreen() {
  const t = useLabels();
  const { api, outbox } = useAccount();
  const { waiting, refused } = useOutboxByState();
  const rows = [...refused, ...waiting].map(write => ({
    id: write.body.id,
    write,
  }));

  async function tryNow() {
    outbox.sendNow();
    // The outbox fails quietly and tries again, so this call gives the reason.
    await api.get('/health');
  }

  const hint = (
    <Text variant="small" color={colors.muted}>
      {t('outbox.hint')}
    </Text>
  );

  return (
    <Screen title={t('outbox')}>
      <List
        query={{ data: rows, error: null, refetch: tryNow }}
        header={waiting.length > 0 ? hint : null}
        renderItem={({ write }) => <WriteCard write={write} />}
        empty={
          <EmptyState
            icon={CheckCircle}
            title={t('outbox.empty')}
            hint={t('outbox.emptyHint')}
          />
        }
      />
      {waiting.length > 0 && (
        <Footer>
          <Button
            icon={RefreshCw}
            label={t('outbox.tryNow')}
            onPress={tryNow}
          />
        </Footer>
      )}
    </Screen>
  );
}
