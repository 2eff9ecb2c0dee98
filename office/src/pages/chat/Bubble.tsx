import { Paper, Text } from '@mantine/core';
import type { Message } from '@rotalight/core/chat/schemas';
import { colors } from '@rotalight/core/look/colors';
import { FileView } from '../../components/FileView';
import { useFormat } from '../../hooks/useAgency';

type Props = { message: Message; isRead: boolean };

export function Bubble({ message, isRead }: Props) {
  const { isFromStaff, body, attachmentFileId, sentAt, isClockWrong } = message;
  const notes = [
    useFormat().time(sentAt),
    isClockWrong && 'Corrected for the phone’s clock',
    !isFromStaff && (isRead ? 'Read' : 'Sent'),
  ];
  return (
    <Paper
      withBorder={isFromStaff}
      bg={isFromStaff ? colors.white : colors.tint}
      ml={isFromStaff ? 0 : 'auto'}
      w="fit-content"
      maw="75%"
      px="md"
      py="xs"
      radius="lg"
    >
      {attachmentFileId && (
        <FileView fileId={attachmentFileId} title="Photo" height={280} />
      )}
      <Text
        size="sm"
        style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {body}
      </Text>
      <Text size="xs" c="dimmed" ta="right">
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </Paper>
  );
}
