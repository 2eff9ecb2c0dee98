import { zodResolver } from '@hookform/resolvers/zod';
import {
  personalDetailsSchema,
  type Profile,
} from '@rotalight/core/profile/schemas';
import { useForm } from 'react-hook-form';
import Hash from 'react-native-feather/icons/Hash';
import MapPin from 'react-native-feather/icons/MapPin';
import Phone from 'react-native-feather/icons/Phone';
import User from 'react-native-feather/icons/User';
import { SaveFooter } from '../../components/profile/SaveFooter';
import { Screen } from '../../components/shell/Screen';
import { DateField } from '../../components/ui/DateField';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useProfile, useProfileChanges } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/tokens';
import { showToast } from '../../utils/showToast';
import { submitForm } from '../../utils/submitForm';

const blankAddress = {
  line1: '',
  line2: '',
  city: '',
  postcode: '',
  country: '',
};

// On Android, React Native turns the hint `address-line1` into the region.
const addressFields = [
  {
    part: 'line1',
    autoComplete: 'street-address',
    textContentType: 'streetAddressLine1',
  },
  {
    part: 'line2',
    autoComplete: 'postal-address-extended',
    textContentType: 'streetAddressLine2',
  },
  {
    part: 'city',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
  },
  {
    part: 'postcode',
    autoComplete: 'postal-code',
    autoCapitalize: 'characters',
  },
  { part: 'country', autoComplete: 'country' },
] as const;

function DetailsForm({ profile }: { profile: Profile }) {
  const t = useLabels();
  const today = useToday();
  const { saveDetails } = useProfileChanges();
  const form = useForm({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: {
      ...profile,
      address: { ...blankAddress, ...profile.address },
    },
  });
  const { control } = form;
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  const save = submitForm(form, async details => {
    await saveDetails(details);
    leaveSaved();
    showToast('success', t('profile.saved'));
  });

  return (
    <>
      <Scroll>
        <TextField
          control={control}
          name="firstName"
          label={t('profile.firstName')}
          icon={User}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="lastName"
          label={t('profile.lastName')}
          icon={User}
          autoComplete="family-name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          icon={Phone}
          inputMode="tel"
          autoComplete="tel"
        />
        <DateField
          control={control}
          name="dateOfBirth"
          label={t('profile.dateOfBirth')}
          latest={today}
          isOptional
        />
        {addressFields.map(({ part, ...input }) => (
          <TextField
            key={part}
            control={control}
            name={`address.${part}`}
            label={t(`profile.${part}`)}
            icon={MapPin}
            autoCapitalize="words"
            {...input}
          />
        ))}
        {profile.employmentType === 'subcontractor' && (
          <TextField
            control={control}
            name="vatNumber"
            label={t('profile.vatNumber')}
            placeholder={t('profile.vatNumberHint')}
            icon={Hash}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <Text variant="small" color={colors.muted}>
          {t('profile.emailNote', { email: profile.email })}
        </Text>
      </Scroll>
      <SaveFooter onPress={save} />
    </>
  );
}

export function PersonalDetailsScreen() {
  const t = useLabels();
  const query = useProfile();
  return (
    <Screen title={t('profile.personalDetails')}>
      <Loaded query={query}>
        {profile => <DetailsForm profile={profile} />}
      </Loaded>
    </Screen>
  );
}
