import { useController, type FieldValues } from 'react-hook-form';
import Paperclip from 'react-native-feather/icons/Paperclip';
import X from 'react-native-feather/icons/X';
import { usePickAttachment } from '../../hooks/useFiles';
import { useLabels } from '../../hooks/useLabels';
import type { Attachment } from '../../services/files/attachments';
import type { ServerFile } from '../../services/files/downloadFile';
import { colors } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { FieldFrame, type FieldProps } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { FileRow } from './FileRow';

/** Just picked or, on a record that is being edited, already on the server. */
export type FormFile = Attachment | (ServerFile & { name: string });

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  FormFile[]
> & { most?: number };

/** The one way to attach files to a form: camera, library or PDF. */
export function AttachmentsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  most = 1,
}: Props<Values, Output>) {
  const t = useLabels();
  const pick = usePickAttachment();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const attachments: FormFile[] = field.value ?? [];

  async function add() {
    const picked = await pick();
    if (picked) field.onChange([...attachments, picked]);
  }

  // A photo picker names its files with random ids.
  function nameOf(file: FormFile, index: number) {
    return file.mime === 'application/pdf'
      ? file.name
      : t('file.numbered', { n: index + 1 });
  }

  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message}>
      {attachments.map((file, index) => (
        <FileRow
          key={file.id}
          file={file}
          name={nameOf(file, index)}
          trailing={
            <IconButton
              icon={X}
              color={colors.muted}
              label={t('file.remove', { name: nameOf(file, index) })}
              onPress={() =>
                field.onChange(attachments.filter(other => other !== file))
              }
            />
          }
        />
      ))}
      {attachments.length < most && (
        <Button
          look="soft"
          icon={Paperclip}
          label={t('file.add')}
          onPress={add}
        />
      )}
    </FieldFrame>
  );
}
