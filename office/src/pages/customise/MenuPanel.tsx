import { Card, Group, SimpleGrid, Switch, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { menuItems, modules } from '@rotalight/core/agency/menu';
import { Form } from '../../components/Form';
import { MoveButtons } from '../../components/MoveButtons';
import { Section } from '../../components/Section';
import { useAgency } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { saveConfig } from './saveConfig';

export function MenuPanel() {
  const { menu, enabledModules } = useAgency().config;
  const t = useLabels();
  const form = useForm({
    initialValues: {
      menu: [...new Set([...menu, ...menuItems])],
      enabledModules,
    },
  });

  return (
    <Form form={form} submitLabel="Save" onSubmit={saveConfig}>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Card>
          <Section title="Order of the menu">
            {form.values.menu.map((item, index, { length }) => (
              <Group key={item} gap="xs">
                <Text flex={1}>{t(item)}</Text>
                <MoveButtons
                  name={t(item)}
                  index={index}
                  count={length}
                  onMove={move => form.reorderListItem('menu', move)}
                />
              </Group>
            ))}
          </Section>
        </Card>
        <Card>
          <Section title="Modules">
            <Switch.Group
              label="Shown on phones"
              description="One that is off is only hidden: its records stay. Lone-worker safety is always on."
              {...form.getInputProps('enabledModules')}
            >
              {modules.map(module => (
                <Switch key={module} value={module} label={t(module)} mt="sm" />
              ))}
            </Switch.Group>
          </Section>
        </Card>
      </SimpleGrid>
    </Form>
  );
}
