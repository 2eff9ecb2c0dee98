import { ActionIcon, Group, SimpleGrid, Switch, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { menuItems, modules } from '@rotalight/core/agency/menu';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { ArrowDown, ArrowUp } from 'react-feather';
import { Form } from '../../components/Form';
import { Section } from '../../components/Section';
import { useAgency } from '../../hooks/useAgency';
import { saveConfig } from './saveConfig';

const moves = [
  { step: -1, word: 'up', Icon: ArrowUp },
  { step: 1, word: 'down', Icon: ArrowDown },
];

export function MenuPanel() {
  const { labels, menu, enabledModules } = useAgency().config;
  const names = resolveLabels(labels);
  const form = useForm({
    initialValues: {
      menu: [...new Set([...menu, ...menuItems])],
      enabledModules,
    },
  });

  return (
    <Form form={form} submitLabel="Save" onSubmit={saveConfig}>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Section title="Order of the menu">
          {form.values.menu.map((item, from) => (
            <Group key={item} gap="xs">
              <Text flex={1}>{names[item]}</Text>
              {moves.map(({ step, word, Icon }) => (
                <ActionIcon
                  key={word}
                  variant="light"
                  aria-label={`Move ${names[item]} ${word}`}
                  disabled={!form.values.menu[from + step]}
                  onClick={() =>
                    form.reorderListItem('menu', { from, to: from + step })
                  }
                >
                  <Icon size={16} />
                </ActionIcon>
              ))}
            </Group>
          ))}
        </Section>
        <Section title="Modules">
          <Switch.Group
            label="Shown on phones"
            description="One that is off is only hidden: its records stay. Lone-worker safety is always on."
            {...form.getInputProps('enabledModules')}
          >
            {modules.map(module => (
              <Switch
                key={module}
                value={module}
                label={names[module]}
                mt="sm"
              />
            ))}
          </Switch.Group>
        </Section>
      </SimpleGrid>
    </Form>
  );
}
