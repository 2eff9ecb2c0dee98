import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { LabelsPanel } from './LabelsPanel';
import { MenuPanel } from './MenuPanel';
import { SettingsPanel } from './SettingsPanel';

export function CustomisePage() {
  return (
    <Page title="Customise">
      <PageTabs
        tabs={[
          { name: 'settings', label: 'Settings', content: <SettingsPanel /> },
          { name: 'labels', label: 'Labels', content: <LabelsPanel /> },
          { name: 'menu', label: 'Menu and modules', content: <MenuPanel /> },
        ]}
      />
    </Page>
  );
}
