import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Key from 'react-native-feather/icons/Key';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useAddPasskey, usePasskeys } from '../../hooks/usePasskeys';
import { useServices, useStoreState } from '../../hooks/useServices';
import { passkeyOfferEnded } from '../../store/session';
import { colors } from '../../styles/tokens';
import { SignInAgain } from '../signIn/SignInAgain';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/layout';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';

function Offer() {
  const t = useLabels();
  const { store } = useServices();
  const hasNone = usePasskeys().data?.length === 0;
  const add = useAddPasskey();
  const isFocused = useIsFocused();

  if (!hasNone) return null;
  // Under another screen, it would still take Android's back button.
  if (add.needsSignIn && isFocused) {
    return (
      <Card>
        <SignInAgain action={add} />
      </Card>
    );
  }
  return (
    <Card>
      <Summary leading={<IconTile icon={Key} />} title={t('passkey.offer')}>
        <Text variant="small" color={colors.muted}>
          {t('passkey.explanation')}
        </Text>
      </Summary>
      <Row gap="sm" wraps>
        <Button
          look="plain"
          isSmall
          label={t('passkey.notNow')}
          onPress={() => store.dispatch(passkeyOfferEnded())}
          style={styles.choice}
        />
        <Button
          look="soft"
          isSmall
          label={t('passkey.add')}
          isBusy={add.isBusy}
          onPress={add.run}
          style={styles.choice}
        />
      </Row>
    </Card>
  );
}

/** Shown after a sign-in by code, until it is answered or the app is closed. */
export function PasskeyOffer() {
  const { device } = useServices();
  const isProfileOn = useIsModuleOn('profile');
  const isOnOffer = useStoreState(
    ({ session }) => session.status === 'signedIn' && session.isPasskeyOnOffer,
  );
  return isOnOffer && isProfileOn && device.passkeys.isSupported() ? (
    <Offer />
  ) : null;
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});
