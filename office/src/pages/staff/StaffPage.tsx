import { Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { ImportButton } from '../../components/ImportButton';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { ExpiringPanel } from '../profile/ExpiringPanel';
import { PeopleTable } from './PeopleTable';
import { PersonDialog } from './PersonDialog';

export function StaffPage() {
  const actions = (
    <>
      <ImportButton kind="staff" />
      <DialogButton
        variant="light"
        dialog={close => <PersonDialog role="coordinator" onClose={close} />}
      >
        Add a coordinator
      </DialogButton>
      <DialogButton
        leftSection={<Plus size={16} />}
        dialog={close => <PersonDialog role="staff" onClose={close} />}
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
            content: <PeopleTable role="staff" />,
          },
          { name: 'expiring', label: 'Expiring', content: <ExpiringPanel /> },
          {
            name: 'coordinators',
            label: 'Coordinators',
            content: <PeopleTable role="coordinator" />,
          },
        ]}
      />
    </Page>
  );
}
