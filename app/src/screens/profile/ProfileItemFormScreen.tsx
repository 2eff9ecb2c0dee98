import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import {
  dateFieldsOf,
  textFieldsOf,
  type ItemKind,
} from '@rotalight/core/profile/itemKinds';
import {
  itemDetailsSchema,
  type ProfileItem,
} from '@rotalight/core/profile/schemas';
import { useForm } from 'react-hook-form';
import BarChart from 'react-native-feather/icons/BarChart';
import Trash2 from 'react-native-feather/icons/Trash2';
import Users from 'react-native-feather/icons/Users';
import { z } from 'zod';
import {
  AttachmentsField,
  type FormFile,
} from '../../components/files/AttachmentsField';
import { itemIcons } from '../../components/profile/itemIcons';
import { SaveFooter } from '../../components/profile/SaveFooter';
import { Screen } from '../../components/shell/Screen';
import { DateField } from '../../components/ui/DateField';
import { IconButton } from '../../components/ui/IconButton';
import { Scroll } from '../../components/ui/Scroll';
import { TextField } from '../../components/ui/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useProfileChanges } from '../../hooks/useProfile';
import { useRecordId } from '../../hooks/useRecordId';
import { useDevice } from '../../hooks/useServices';
import { uploadNow } from '../../services/files/attachments';
import { colors } from '../../styles/tokens';
import { showToast } from '../../utils/showToast';
import { submitForm } from '../../utils/submitForm';

const formSchema = itemDetailsSchema.safeExtend({
  attachments: z.array(z.custom<FormFile>()),
});

const fieldIcons = { level: BarChart, issuer: Users };

/** One form for the five kinds. With an `item`, it edits that one. */
export function ProfileItemFormScreen({
  route,
}: StaticScreenProps<{ kind: ItemKind; item?: ProfileItem }>) {
  const { kind, item } = route.params;
  const t = useLabels();
  const dialogs = useDialogs();
  const { api } = useAccount();
  const { files } = useDevice();
  const { saveItem, removeItem } = useProfileChanges();
  const itemId = useRecordId(item?.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      kind,
      title: '',
      level: '',
      issuer: '',
      validFrom: null,
      validTo: null,
      ...item,
      attachments: item?.file
        ? [{ ...item.file, name: t(`${kind}.file`) }]
        : [],
    },
  });
  const { control } = form;
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  const save = submitForm(form, async ({ attachments, ...details }) => {
    const justPicked = attachments.filter(file => 'uri' in file);
    await uploadNow(api, files, justPicked);
    await saveItem(itemId, { ...details, fileId: attachments[0]?.id });
    leaveSaved();
    showToast('success', t('profile.saved'));
  });

  async function remove({ id, title }: ProfileItem) {
    const isSure = await dialogs.confirm({
      title: t('profile.removeItemTitle', { title }),
      confirmLabel: t('profile.remove'),
      isDestructive: true,
    });
    if (!isSure) return;
    await removeItem(id);
    leaveSaved();
    showToast('success', t('profile.removed'));
  }

  return (
    <Screen
      title={item?.title ?? t(`${kind}.add`)}
      action={
        item && (
          <IconButton
            icon={Trash2}
            color={colors.danger}
            label={t('profile.removeItem', { title: item.title })}
            onPress={() => remove(item)}
          />
        )
      }
    >
      <Scroll>
        <TextField
          control={control}
          name="title"
          label={t(`${kind}.title`)}
          icon={itemIcons[kind]}
        />
        {textFieldsOf(kind).map(({ name, label }) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(label)}
            placeholder={t('field.optional')}
            icon={fieldIcons[name]}
          />
        ))}
        {dateFieldsOf(kind).map(({ name, label }) => (
          <DateField
            key={name}
            control={control}
            name={name}
            label={t(label)}
            isOptional
          />
        ))}
        <AttachmentsField
          control={control}
          name="attachments"
          label={t(`${kind}.file`)}
        />
      </Scroll>
      <SaveFooter onPress={save} />
    </Screen>
  );
}
