import { Badge, Box, Checkbox, Divider, NavLink, Stack } from '@mantine/core';
import type { Conversation } from '@rotalight/core/chat/schemas';
import { useState } from 'react';
import { Link } from 'react-router';
import { Empty } from '../../components/Empty';
import { Loaded } from '../../components/Loaded';
import { SearchBox } from '../../components/SearchBox';
import { ShowMore } from '../../components/ShowMore';
import { useAgency } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';

function wordLastMessage({ lastMessage }: Conversation) {
  if (!lastMessage) return 'No messages yet';
  const text = lastMessage.body || 'Photo';
  return lastMessage.isFromStaff ? text : `Agency: ${text}`;
}

function Entry({
  conversation,
  isOpen,
}: {
  conversation: Conversation;
  isOpen: boolean;
}) {
  const { id, workerName, title, unreadCount } = conversation;
  const isFirstOfWorker = title === useAgency().name;
  return (
    <NavLink
      component={Link}
      to={`?conversation=${id}`}
      active={isOpen}
      aria-current={isOpen}
      noWrap
      label={isFirstOfWorker ? workerName : `${workerName} · ${title}`}
      description={wordLastMessage(conversation)}
      fw={unreadCount > 0 ? 600 : undefined}
      rightSection={
        unreadCount > 0 && <Badge size="md">{unreadCount} new</Badge>
      }
    />
  );
}

export function ConversationList({ openId }: { openId?: string }) {
  const [search, setSearch] = useState('');
  const [unread, setUnread] = useState(false);
  const list = useList<Conversation>('/admin/conversations', {
    search,
    unread,
  });

  return (
    <>
      <Stack gap="sm" p="sm">
        <SearchBox label="Find a worker" onSearch={setSearch} />
        <Checkbox
          label="Unread only"
          checked={unread}
          onChange={event => setUnread(event.target.checked)}
        />
      </Stack>
      <Divider />
      <Box
        component="nav"
        aria-label="Conversations"
        style={{ overflowY: 'auto' }}
      >
        <Loaded query={list}>
          {conversations =>
            conversations.map(each => (
              <Entry
                key={each.id}
                conversation={each}
                isOpen={each.id === openId}
              />
            ))
          }
        </Loaded>
        {list.data?.length === 0 && (
          <Empty>
            {search || unread
              ? 'No conversation matches.'
              : 'Invite a worker, and their conversation appears here.'}
          </Empty>
        )}
        <ShowMore list={list} />
      </Box>
    </>
  );
}
