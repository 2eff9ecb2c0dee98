import { Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { FormBuilder } from './FormBuilder';
import { FormsPanel } from './FormsPanel';
import { ReceivedPanel } from './ReceivedPanel';

export function ReportsPage() {
  return (
    <Page
      title="Reports"
      actions={
        <DialogButton leftSection={<Plus size={16} />} dialog={<FormBuilder />}>
          New form
        </DialogButton>
      }
    >
      <PageTabs
        tabs={[
          { name: 'received', label: 'Received', content: <ReceivedPanel /> },
          { name: 'forms', label: 'Forms', content: <FormsPanel /> },
        ]}
      />
    </Page>
  );
}
