import { Card, Grid, Stack, Text } from '@mantine/core';
import { id } from '@rotalight/core/api/fields';
import { colors } from '@rotalight/core/look/colors';
import { MessageCircle } from 'react-feather';
import { useSearchParams } from 'react-router';
import { Page } from '../../components/Page';
import { ConversationList } from './ConversationList';
import { Thread } from './Thread';

const PANE_HEIGHT = 'max(420px, 100dvh - 160px)';

export function ChatPage() {
  const [params] = useSearchParams();
  const openId = id.safeParse(params.get('conversation')).data;
  return (
    <Page title="Chat">
      <Grid>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <Card p={0} h={{ base: 320, md: PANE_HEIGHT }}>
            <ConversationList openId={openId} />
          </Card>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 8 }}>
          <Card p={0} h={PANE_HEIGHT}>
            {openId ? (
              <Thread key={openId} conversationId={openId} />
            ) : (
              <Stack align="center" gap="xs" m="auto">
                <MessageCircle size={32} color={colors.primary} aria-hidden />
                <Text c="dimmed">Choose a worker to read and reply.</Text>
              </Stack>
            )}
          </Card>
        </Grid.Col>
      </Grid>
    </Page>
  );
}
