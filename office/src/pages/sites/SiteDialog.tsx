import { Autocomplete, Group, NumberInput, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Site } from '@rotalight/core/sites/schemas';
import { FormDialog } from '../../components/FormDialog';
import { useAgency } from '../../hooks/useAgency';
import { api } from '../../services/api';

const timeZones = Intl.supportedValuesOf('timeZone');

export function SiteDialog({ site }: { site?: Site }) {
  const { timeZone, config } = useAgency();
  const form = useForm({
    initialValues: {
      name: '',
      address: '',
      lat: '',
      lng: '',
      timeZone,
      geofenceRadiusM: config.geofenceDefaultM,
      ...site,
    },
  });

  function save({ lat, lng, ...values }: typeof form.values) {
    // A number field holds text when it has as many decimals as a map gives.
    const details = { ...values, lat: Number(lat), lng: Number(lng) };
    return site
      ? api.put(`/admin/sites/${site.id}`, details)
      : api.post('/admin/sites', details);
  }

  return (
    <FormDialog
      title={site?.name ?? 'Add a site'}
      form={form}
      submitLabel="Save"
      onSubmit={save}
    >
      <TextInput
        label="Name"
        required
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput label="Address" required {...form.getInputProps('address')} />
      <Group grow align="start">
        <NumberInput
          label="Latitude"
          placeholder="51.5007"
          required
          {...form.getInputProps('lat')}
        />
        <NumberInput
          label="Longitude"
          placeholder="-0.1246"
          required
          {...form.getInputProps('lng')}
        />
      </Group>
      <NumberInput
        label="Radius in metres"
        description="A check-in from further away needs a reason."
        required
        allowDecimal={false}
        {...form.getInputProps('geofenceRadiusM')}
      />
      <Autocomplete
        label="Time zone"
        required
        data={timeZones}
        limit={20}
        {...form.getInputProps('timeZone')}
      />
    </FormDialog>
  );
}
