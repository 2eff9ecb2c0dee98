import { hasCode } from '@rotalight/core/api/ApiError';
import type { CodeProof, SignIn } from '@rotalight/core/auth/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import Briefcase from 'react-native-feather/icons/Briefcase';
import { CodeForm } from '../../components/signIn/CodeForm';
import { EmailForm } from '../../components/signIn/EmailForm';
import { PasskeyButton } from '../../components/signIn/PasskeyButton';
import { Column } from '../../components/ui/layout';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { Page } from '../../components/ui/Page';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useServices } from '../../hooks/useServices';
import { labelOfCode } from '../../services/problem';
import { colors, size, space } from '../../styles/tokens';

export function SignInScreen({ causeCode }: { causeCode: string | null }) {
  const t = useLabels();
  const dialogs = useDialogs();
  const { publicApi, session } = useServices();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function verify(proof: CodeProof) {
    try {
      const signIn = await publicApi.post<SignIn>('/auth/verify', proof);
      await session.begin(signIn, { isPasskeyOnOffer: true });
    } catch (error) {
      if (!hasCode(error, 'choose_agency')) throw error;
      const agencyId = await dialogs.choose({
        title: t('signIn.chooseAgency'),
        options: (error.body.agencies ?? []).map(({ id, name }) => ({
          value: id,
          label: name,
          icon: Briefcase,
        })),
      });
      if (agencyId) await verify({ ...proof, agencyId });
    }
  }

  return (
    <Page>
      <Scroll>
        <Column gap="xs" style={styles.brand}>
          <Logo size={size.avatar} />
          <Text variant="headline" role="heading" style={styles.name}>
            {t('appName')}
          </Text>
          <Text color={colors.muted} isCentred>
            {t('signIn.tagline')}
          </Text>
        </Column>
        {causeCode && !isCodeSent ? (
          <Notice
            tone="amber"
            icon={AlertCircle}
            message={t(labelOfCode(causeCode))}
          />
        ) : null}
        {isCodeSent ? (
          <CodeForm
            email={email}
            onSubmit={verify}
            hint={t('signIn.noCode')}
            cancelLabel={t('signIn.otherAddress')}
            onCancel={() => setIsCodeSent(false)}
          />
        ) : (
          <Column gap="lg">
            <EmailForm
              email={email}
              onCodeSent={address => {
                setEmail(address);
                setIsCodeSent(true);
              }}
            />
            <PasskeyButton onSignIn={signIn => session.begin(signIn)} />
          </Column>
        )}
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    paddingTop: size.header,
    paddingBottom: space.xxxl,
  },
  name: { marginTop: space.md },
});
