import { Modal } from '@mantine/core';
import { fullName, type User } from '@rotalight/core/staff/user';
import { DialogButton } from '../../components/DialogButton';
import { WorkerProfile } from './WorkerProfile';

type Props = { userId: string; worker: Pick<User, 'firstName' | 'lastName'> };

/** A worker's name, which opens their profile to check a record against. */
export function WorkerButton({ userId, worker }: Props) {
  return (
    <DialogButton
      variant="transparent"
      px={0}
      dialog={close => (
        <Modal opened size="xl" title={fullName(worker)} onClose={close}>
          <WorkerProfile userId={userId} />
        </Modal>
      )}
    >
      {fullName(worker)}
    </DialogButton>
  );
}
