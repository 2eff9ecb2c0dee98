import { Divider, Group } from '@mantine/core';
import type { Conversation } from '@rotalight/core/chat/schemas';
import { DialogButton } from '../../components/DialogButton';
import { Loaded } from '../../components/Loaded';
import { TwoLines } from '../../components/TwoLines';
import { useLiveEvent } from '../../hooks/useLive';
import { useRecord } from '../../hooks/useQueries';
import { refresh } from '../../services/queryClient';
import { Messages } from './Messages';
import { NewConversationDialog } from './NewConversationDialog';
import { ReplyBox } from './ReplyBox';

export function Thread({ conversationId }: { conversationId: string }) {
  const path = `/admin/conversations/${conversationId}`;
  const query = useRecord<Conversation>(path);
  useLiveEvent('message.new', () => refresh(path));
  useLiveEvent('message.read', () => refresh(path));

  return (
    <Loaded query={query}>
      {conversation => (
        <>
          <Group justify="space-between" px="md" py="sm">
            <TwoLines
              main={conversation.workerName}
              detail={conversation.title}
            />
            <DialogButton
              size="xs"
              variant="subtle"
              dialog={<NewConversationDialog beside={conversation} />}
            >
              New conversation
            </DialogButton>
          </Group>
          <Divider />
          <Messages path={path} conversation={conversation} />
          <Divider />
          <ReplyBox path={path} />
        </>
      )}
    </Loaded>
  );
}
