import { useNavigation } from '@react-navigation/native';
import { personalFacts } from '@rotalight/core/profile/facts';
import { itemKinds, type ItemKind } from '@rotalight/core/profile/itemKinds';
import type { Profile } from '@rotalight/core/profile/schemas';
import { fullName } from '@rotalight/core/staff/user';
import Edit2 from 'react-native-feather/icons/Edit2';
import { AccountSections } from '../../components/profile/AccountSections';
import { Facts } from '../../components/profile/Facts';
import { itemIcons } from '../../components/profile/itemIcons';
import { RenewalNotice } from '../../components/profile/RenewalNotice';
import { SectionRow } from '../../components/profile/SectionRow';
import { Screen } from '../../components/shell/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAgency, useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useProfile } from '../../hooks/useProfile';
import { colors } from '../../styles/tokens';

function titlesOf({ items }: Profile, kind: ItemKind): string {
  return items
    .filter(item => item.kind === kind)
    .map(item => item.title)
    .join(', ');
}

function Sections({ profile }: { profile: Profile }) {
  const t = useLabels();
  const format = useFormat();
  const agency = useAgency();
  const navigation = useNavigation();
  const { queryClient } = useAccount();

  return (
    <Scroll onRefresh={() => queryClient.invalidateQueries()}>
      <Row gap="lg">
        <Avatar person={profile} />
        <Column fills>
          <Text variant="subtitle">{fullName(profile)}</Text>
          <Text variant="small" color={colors.muted}>
            {t(`profile.${profile.employmentType}`)}
          </Text>
          <Text variant="small" color={colors.muted}>
            {agency.name}
          </Text>
        </Column>
      </Row>
      <RenewalNotice />
      <Card title={t('profile.personalDetails')}>
        <Facts facts={personalFacts(profile, format)} />
        <Button
          look="soft"
          isSmall
          icon={Edit2}
          label={t('profile.editDetails')}
          onPress={() => navigation.navigate('PersonalDetails')}
        />
      </Card>
      <AccountSections />
      <Card title={t('profile.background')}>
        {itemKinds.map(kind => (
          <SectionRow
            key={kind}
            icon={itemIcons[kind]}
            title={t(`${kind}.section`)}
            detail={titlesOf(profile, kind) || t('profile.noItems')}
            onPress={() => navigation.navigate('ProfileItems', { kind })}
          />
        ))}
      </Card>
    </Scroll>
  );
}

export function ProfileScreen() {
  const t = useLabels();
  const query = useProfile();
  return (
    <Screen title={t('profile')}>
      <Loaded query={query}>{profile => <Sections profile={profile} />}</Loaded>
    </Screen>
  );
}
