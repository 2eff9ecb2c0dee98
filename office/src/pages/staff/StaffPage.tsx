import { Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { ImportButton } from '../../components/ImportButton';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { ExpiringPanel } from './ExpiringPanel';
import { PeoplePanel } from './PeoplePanel';
import { PersonDialog } from './PersonDialog';

export function StaffPage() {
  const actions = (
    <>
      <ImportButton kind="staff" />
      <DialogButton
        variant="light"
        dialog={<PersonDialog role="coordinator" />}
      >
        Add a coordinator
      </DialogButton>
      <DialogButton
        leftSection={<Plus size={16} />}
        dialog={<PersonDialog role="staff" />}
      >
        Invite a worker
      </DialogButton>
    </>
  );
  return (
    <Page title="Staff" actions={actions}>
      <PageTabs
        tabs={[
          {
            name: 'workers',
            label: 'Workers',
            content: <PeoplePanel role="staff" />,
          },
          { name: 'expiring', label: 'Expiring', content: <ExpiringPanel /> },
          {
            name: 'coordinators',
            label: 'Coordinators',
            content: <PeoplePanel role="coordinator" />,
          },
        ]}
      />
    </Page>
  );
}
