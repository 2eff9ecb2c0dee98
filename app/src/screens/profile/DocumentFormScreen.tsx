import { zodResolver } from '@hookform/resolvers/zod';
import { says } from '@rotalight/core/api/fields';
import {
  documentTypes,
  newDocumentSchema,
} from '@rotalight/core/documents/schemas';
import { useForm } from 'react-hook-form';
import FileText from 'react-native-feather/icons/FileText';
import { z } from 'zod';
import { AttachmentsField } from '../../components/files/AttachmentsField';
import { SaveFooter } from '../../components/profile/SaveFooter';
import { Screen } from '../../components/shell/Screen';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { DateField } from '../../components/ui/DateField';
import { Scroll } from '../../components/ui/Scroll';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAddDocument } from '../../hooks/useDocuments';
import { useLabels } from '../../hooks/useLabels';
import { useToday } from '../../hooks/useToday';
import type { Attachment } from '../../services/files/attachments';
import { showToast } from '../../utils/showToast';
import { submitForm } from '../../utils/submitForm';

const attachment = z.custom<Attachment>();

const formSchema = newDocumentSchema
  .pick({ docType: true, expiresOn: true })
  .extend({
    attachments: z
      .array(attachment)
      .min(1, says('invalid.documentFile'))
      .pipe(z.tuple([attachment])),
  });

export function DocumentFormScreen() {
  const t = useLabels();
  const today = useToday();
  const addDocument = useAddDocument();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { docType: undefined, expiresOn: null, attachments: [] },
  });
  const { control } = form;
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  const send = submitForm(form, async ({ attachments: [file], ...details }) => {
    await addDocument(details, file);
    leaveSaved();
    showToast('success', t('document.sent'));
  });

  return (
    <Screen title={t('document.add')}>
      <Scroll>
        <ChoiceField
          control={control}
          name="docType"
          label={t('document.type')}
          icon={FileText}
          options={documentTypes.map(value => ({
            value,
            label: t(`documentType.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="expiresOn"
          label={t('document.expiresOn')}
          earliest={today}
          isOptional
        />
        <AttachmentsField
          control={control}
          name="attachments"
          label={t('document.file')}
        />
      </Scroll>
      <SaveFooter label={t('document.submit')} onPress={send} />
    </Screen>
  );
}
