import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import Trash2 from 'react-native-feather/icons/Trash2';
import { ExpenseFields } from '../../components/expenses/ExpenseFields';
import { RefusalNotice } from '../../components/outbox/RefusalNotice';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/layout';
import { Scroll } from '../../components/ui/Scroll';
import { useAccount } from '../../hooks/useAccount';
import { useAgency } from '../../hooks/useAgency';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExpenseDrafts } from '../../hooks/useExpenseDrafts';
import { useLabels } from '../../hooks/useLabels';
import { useWrites } from '../../hooks/useOutbox';
import { useRecordId } from '../../hooks/useRecordId';
import { useDevice } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ExpenseDraft } from '../../services/expenses/draftDisk';
import {
  expenseFormSchema,
  typedExpense,
  type CheckedExpense,
  type TypedExpense,
} from '../../services/expenses/expenseForm';
import {
  reopenAttachment,
  type KeptAttachment,
} from '../../services/files/attachments';
import type { Write } from '../../services/outbox/writeKinds';
import { submitForm } from '../../utils/submitForm';

/** At most one of these fills the form in. */
type Params = { writeId?: string; draft?: ExpenseDraft; copy?: TypedExpense };

function useFirstValues(
  { draft, copy }: Params,
  refused?: Write<'expense'>,
): TypedExpense {
  const { files } = useDevice();
  const { currency } = useAgency();
  const date = useToday();
  const reopen = (kept: KeptAttachment) => reopenAttachment(files, kept);

  if (refused)
    return typedExpense(refused.body, refused.attachments.map(reopen));
  if (draft) return typedExpense(draft.typed, draft.attachments.map(reopen));
  if (copy) return copy;
  return {
    amount: '',
    currency,
    date,
    category: '',
    description: '',
    shiftId: null,
    attachments: [],
  };
}

export function ExpenseFormScreen({
  route: { params = {} },
}: StaticScreenProps<Params | undefined>) {
  const t = useLabels();
  const dialogs = useDialogs();
  const drafts = useExpenseDrafts();
  const { outbox } = useAccount();
  const { crashReporter } = useDevice();
  const { draft, writeId } = params;
  const id = useRecordId(writeId ?? draft?.id);
  const refused = useWrites('expense').find(({ body }) => body.id === writeId);
  const form = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: useFirstValues(params, refused),
  });
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  async function submit({ attachments, ...details }: CheckedExpense) {
    const claim = { ...details, receiptFileId: attachments[0].id };
    await outbox.add('expense', claim, attachments, id);
    // It is queued now, and the next launch clears a draft that is left.
    if (draft) await drafts.remove(draft).catch(crashReporter.report);
    leaveSaved();
  }

  async function saveDraft() {
    await drafts.save(id, form.getValues(), draft);
    if (refused) await outbox.discard(refused);
    leaveSaved();
  }

  async function deleteDraft(unwanted: ExpenseDraft) {
    const isSure = await dialogs.confirm({
      title: t('expense.deleteDraftTitle'),
      message: t('expense.deleteDraftMessage'),
      confirmLabel: t('expense.deleteDraft'),
      isDestructive: true,
    });
    if (!isSure) return;
    await drafts.remove(unwanted);
    leaveSaved();
  }

  return (
    <Screen
      title={t(draft || refused ? 'expense' : 'expense.new')}
      action={
        draft && (
          <IconButton
            icon={Trash2}
            label={t('expense.deleteDraft')}
            onPress={() => deleteDraft(draft)}
          />
        )
      }
    >
      <Scroll>
        {refused && <RefusalNotice write={refused} />}
        <ExpenseFields control={form.control} />
      </Scroll>
      <Footer>
        <Row>
          <Column fills>
            <Button
              look="soft"
              label={t('expense.saveDraft')}
              onPress={saveDraft}
            />
          </Column>
          <Column fills>
            <Button
              label={t('expense.submit')}
              onPress={submitForm(form, submit)}
            />
          </Column>
        </Row>
      </Footer>
    </Screen>
  );
}
