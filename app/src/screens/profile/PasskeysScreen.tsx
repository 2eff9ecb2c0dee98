import Key from 'react-native-feather/icons/Key';
import Plus from 'react-native-feather/icons/Plus';
import { PasskeyCard } from '../../components/profile/PasskeyCard';
import { Screen } from '../../components/shell/Screen';
import { SignInAgain } from '../../components/signIn/SignInAgain';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { List } from '../../components/ui/List';
import { Scroll } from '../../components/ui/Scroll';
import { useLabels } from '../../hooks/useLabels';
import { useAddPasskey, usePasskeys } from '../../hooks/usePasskeys';
import { useDevice } from '../../hooks/useServices';

export function PasskeysScreen() {
  const t = useLabels();
  const isSupported = useDevice().passkeys.isSupported();
  const query = usePasskeys();
  const add = useAddPasskey();

  if (add.needsSignIn) {
    return (
      <Screen title={t('passkey.add')}>
        <Scroll>
          <SignInAgain action={add} />
        </Scroll>
      </Screen>
    );
  }
  return (
    <Screen title={t('passkey.title')}>
      <List
        query={query}
        renderItem={passkey => <PasskeyCard passkey={passkey} />}
        empty={
          <EmptyState
            icon={Key}
            title={t('passkey.none')}
            hint={t('passkey.explanation')}
          />
        }
      />
      <Footer>
        <Button
          icon={Plus}
          label={t('passkey.add')}
          disabledBecause={!isSupported && t('passkey.unsupported')}
          isBusy={add.isBusy}
          onPress={add.run}
        />
      </Footer>
    </Screen>
  );
}
