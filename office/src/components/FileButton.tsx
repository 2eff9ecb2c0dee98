import { Modal } from '@mantine/core';
import { Paperclip } from 'react-feather';
import { DialogButton } from './DialogButton';
import { FileView } from './FileView';

/** Opens a stored file in a dialog. */
export function FileButton({
  fileId,
  title,
}: {
  fileId: string;
  title: string;
}) {
  return (
    <DialogButton
      size="xs"
      variant="light"
      leftSection={<Paperclip size={14} />}
      dialog={close => (
        <Modal opened size="xl" title={title} onClose={close}>
          <FileView fileId={fileId} title={title} />
        </Modal>
      )}
    >
      {title}
    </DialogButton>
  );
}
