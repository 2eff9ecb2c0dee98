import { Card, Grid } from '@mantine/core';
import { id } from '@rotalight/core/api/fields';
import { MessageCircle } from 'react-feather';
import { useSearchParams } from 'react-router';
import { Empty } from '../../components/Empty';
import { Page } from '../../components/Page';
import { ConversationList } from './ConversationList';
import { Thread } from './Thread';

const PANE_HEIGHT =
  'max(420px, 100dvh - var(--app-shell-header-offset) - 96px)';

export function ChatPage() {
  const [params] = useSearchParams();
  const openId = id.safeParse(params.get('conversation')).data;
  return (
    <Page title="Chat">
      <Grid>
        <Grid.Col span={{ base: 12, sm: 4 }}>
          <Card p={0} h={{ base: 320, sm: PANE_HEIGHT }}>
            <ConversationList openId={openId} />
          </Card>
        </Grid.Col>
        <Grid.Col span={{ base: 12, sm: 8 }}>
          <Card p={0} h={PANE_HEIGHT}>
            {openId ? (
              <Thread key={openId} conversationId={openId} />
            ) : (
              <Empty icon={MessageCircle}>
                Choose a worker to read and reply.
              </Empty>
            )}
          </Card>
        </Grid.Col>
      </Grid>
    </Page>
  );
}
