import type { Message } from '@rotalight/core/chat/schemas';
import { memo } from 'react';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { Bubble } from './Bubble';
import { Photo } from './Photo';

type Props = { message: Message; isRead: boolean };

/** A message that the server has, from either side. */
export const SentBubble = memo(function SentBubble({ message, isRead }: Props) {
  const t = useLabels();
  const time = useFormat().time(message.sentAt);
  const {
    isFromStaff,
    body,
    attachmentFileId: id,
    attachmentMime: mime,
  } = message;
  const progress = t(isRead ? 'chat.read' : 'chat.sent');

  return (
    <Bubble
      isOwn={isFromStaff}
      photo={id && mime ? <Photo file={{ id, mime }} /> : null}
      body={body}
      note={isFromStaff ? `${time} · ${progress}` : time}
    />
  );
});
