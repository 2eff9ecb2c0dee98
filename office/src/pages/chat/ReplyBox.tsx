import {
  ActionIcon,
  Button,
  FileButton,
  Group,
  Stack,
  Textarea,
} from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { useRef, useState, type KeyboardEvent } from 'react';
import { Camera, X } from 'react-feather';
import { v4 as uuid } from 'uuid';
import { useWrite } from '../../hooks/useWrite';
import { api } from '../../services/api';

export function ReplyBox({ path }: { path: string }) {
  const [body, setBody] = useSessionStorage({
    key: `draft${path}`,
    defaultValue: '',
  });
  const [photo, setPhoto] = useState<File | null>(null);
  const resetPicker = useRef<() => void>(null);
  // An unchanged reply keeps its id, so a second try can't double it.
  const id = useRef(uuid());

  function edit(newBody: string, newPhoto: File | null) {
    id.current = uuid();
    setBody(newBody);
    setPhoto(newPhoto);
    if (!newPhoto) resetPicker.current?.();
  }

  // The write stays pending while the page refreshes, and typing shouldn't wait for that.
  const [isSending, setIsSending] = useState(false);
  const { mutate } = useWrite(async () => {
    setIsSending(true);
    try {
      const file = photo && (await api.upload(photo));
      await api.post(`${path}/messages`, {
        id: id.current,
        body,
        attachmentFileId: file?.id,
      });
      edit('', null);
    } finally {
      setIsSending(false);
    }
  });

  function send() {
    if (!isSending && (body.trim() || photo)) mutate();
  }

  function sendOnEnter(event: KeyboardEvent) {
    if (
      event.key !== 'Enter' ||
      event.shiftKey ||
      event.nativeEvent.isComposing
    )
      return;
    event.preventDefault();
    send();
  }

  return (
    <Stack gap="xs" p="sm">
      {photo && (
        <Button
          size="xs"
          variant="light"
          mr="auto"
          rightSection={<X size={14} />}
          aria-label={`Remove ${photo.name}`}
          onClick={() => edit(body, null)}
        >
          {photo.name}
        </Button>
      )}
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <FileButton
          accept="image/jpeg,image/png"
          resetRef={resetPicker}
          onChange={picked => edit(body, picked)}
        >
          {picker => (
            <ActionIcon
              {...picker}
              size="input-sm"
              variant="subtle"
              aria-label="Add a photo"
            >
              <Camera size={18} />
            </ActionIcon>
          )}
        </FileButton>
        <Textarea
          aria-label="Reply"
          placeholder="Reply. Shift and Enter starts a new line."
          flex={1}
          autosize
          maxRows={6}
          readOnly={isSending}
          value={body}
          onChange={event => edit(event.target.value, photo)}
          onKeyDown={sendOnEnter}
        />
        <Button loading={isSending} onClick={send}>
          Send
        </Button>
      </Group>
    </Stack>
  );
}
