import {
  Card,
  NumberInput,
  SimpleGrid,
  TagsInput,
  Textarea,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ConfigChange } from '@rotalight/core/agency/schemas';
import { Form } from '../../components/Form';
import { Section } from '../../components/Section';
import { useAgency } from '../../hooks/useAgency';
import { saveConfig } from './saveConfig';

const wholeNumber = { required: true, allowDecimal: false };

export function SettingsPanel() {
  const { config } = useAgency();
  const form = useForm<ConfigChange>({
    initialValues: {
      ...config,
      labels: undefined,
      menu: undefined,
      enabledModules: undefined,
    },
  });
  const field = form.getInputProps;

  return (
    <Form form={form} submitLabel="Save" onSubmit={saveConfig}>
      <SimpleGrid cols={{ base: 1, sm: 2, lg: 3 }}>
        <Card>
          <Section title="Safety">
            <NumberInput
              label="Minutes between welfare checks"
              description="A running shift keeps the interval that it began with."
              {...wholeNumber}
              {...field('welfareIntervalMin')}
            />
            <TextInput
              label="Emergency number"
              description="Offered to a worker who needs help."
              type="tel"
              {...field('emergencyNumber')}
              value={form.values.emergencyNumber ?? ''}
              onChange={event =>
                form.setFieldValue(
                  'emergencyNumber',
                  event.target.value || null,
                )
              }
            />
            <TagsInput
              label="Alert addresses"
              description="Press Enter after each. With none, alerts are e-mailed to every coordinator."
              {...field('alertEmails')}
            />
          </Section>
        </Card>
        <Card>
          <Section title="Work">
            <NumberInput
              label="Radius of a new site, in metres"
              {...wholeNumber}
              {...field('geofenceDefaultM')}
            />
            <NumberInput
              label="Hours of rest between shifts"
              description="With less, a worker is warned before accepting."
              {...wholeNumber}
              {...field('minRestHours')}
            />
            <TagsInput
              label="Expense categories"
              description="Press Enter after each."
              {...field('expenseCategories')}
            />
            <TextInput
              label="Link to your privacy policy"
              description="Shown in the app’s menu."
              type="url"
              {...field('privacyUrl')}
            />
          </Section>
        </Card>
        <Card>
          <Section title="Invoices">
            <Textarea
              label="The agency’s address"
              autosize
              minRows={3}
              {...field('invoiceAddress')}
            />
            <TextInput
              label="The agency’s VAT number"
              {...field('vatNumber')}
            />
            <TextInput
              label="VAT rate, in per cent"
              required
              inputMode="decimal"
              {...field('vatPercent')}
            />
            <TextInput
              label="Prefix of invoice numbers"
              {...field('invoicePrefix')}
            />
          </Section>
        </Card>
      </SimpleGrid>
    </Form>
  );
}
