import { useServices, useStoreState } from '../../hooks/useServices';
import { SignInScreen } from '../../screens/signIn/SignInScreen';
import { DialogHost } from './DialogHost';
import { SignedInApp } from './SignedInApp';

export function SessionGate() {
  const state = useStoreState(({ session }) => session);
  const account = useServices().session.account();

  if (state.status === 'signedOut') {
    return (
      <DialogHost>
        <SignInScreen causeCode={state.causeCode} />
      </DialogHost>
    );
  }
  if (state.status === 'starting' || !account) return null;
  return <SignedInApp account={account} user={state.user} />;
}
