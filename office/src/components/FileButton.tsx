import { Paperclip } from 'react-feather';
import { Dialog } from './Dialog';
import { DialogButton } from './DialogButton';
import { FileView } from './FileView';

type Props = { fileId: string; title: string };

/** Opens a stored file in a dialog. */
export function FileButton({ fileId, title }: Props) {
  return (
    <DialogButton
      size="xs"
      variant="light"
      leftSection={<Paperclip size={14} />}
      dialog={
        <Dialog size="xl" title={title}>
          <FileView fileId={fileId} title={title} />
        </Dialog>
      }
    >
      {title}
    </DialogButton>
  );
}
