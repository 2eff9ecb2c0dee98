import type { Review } from '@rotalight/core/api/review';
import { api } from '../services/api';
import { ActionButton } from './ActionButton';
import { NoteButton } from './NoteButton';

type Props = {
  /** Where the decision is posted. */
  path: string;
  /** What is being decided: "Ana Silva’s timesheet". */
  subject: string;
};

/** Approve, or reject with a reason. */
export function ReviewButtons({ path, subject }: Props) {
  const decide = (review: Review) => api.post(path, review);
  return (
    <>
      <ActionButton
        size="xs"
        aria-label={`Approve ${subject}`}
        action={() => decide({ decision: 'approved' })}
      >
        Approve
      </ActionButton>
      <NoteButton
        size="xs"
        variant="light"
        color="red"
        label="Reject"
        title={`Reject ${subject}`}
        field="reason"
        hint="The worker will see this."
        action={reason => decide({ decision: 'rejected', reason })}
      />
    </>
  );
}
