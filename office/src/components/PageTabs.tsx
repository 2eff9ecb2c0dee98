import { Badge, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

type Tab = { name: string; label: string; count?: number; content: ReactNode };

/** A page's sections. The open one is in the address, so a reload keeps it. */
export function PageTabs({ tabs }: { tabs: [Tab, ...Tab[]] }) {
  const [search, setSearch] = useSearchParams();
  const open = tabs.find(tab => tab.name === search.get('tab')) ?? tabs[0];
  return (
    <Tabs
      value={open.name}
      onChange={tab => tab && setSearch({ tab })}
      keepMounted={false}
    >
      <Tabs.List mb="md">
        {tabs.map(({ name, label, count }) => (
          <Tabs.Tab
            key={name}
            value={name}
            h={44}
            px="xs"
            rightSection={count ? <Badge size="md">{count}</Badge> : null}
          >
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {tabs.map(({ name, content }) => (
        <Tabs.Panel key={name} value={name}>
          {content}
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
