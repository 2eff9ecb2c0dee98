import { fullName, type User } from '@rotalight/core/staff/user';
import { DialogButton } from '../../components/DialogButton';
import { ProfileDialog } from './ProfileDialog';

type Props = { userId: string; worker: Pick<User, 'firstName' | 'lastName'> };

/** A worker's name, which opens their profile to check a record against. */
export function WorkerButton({ userId, worker }: Props) {
  return (
    <DialogButton
      variant="transparent"
      px={0}
      dialog={<ProfileDialog userId={userId} name={fullName(worker)} />}
    >
      {fullName(worker)}
    </DialogButton>
  );
}
