import { Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { FormBuilder } from './FormBuilder';
import { ReportForms } from './ReportForms';
import { SentReports } from './SentReports';

export function ReportsPage() {
  return (
    <Page
      title="Reports"
      actions={
        <DialogButton
          leftSection={<Plus size={16} />}
          dialog={close => <FormBuilder onClose={close} />}
        >
          New form
        </DialogButton>
      }
    >
      <PageTabs
        tabs={[
          { name: 'received', label: 'Received', content: <SentReports /> },
          { name: 'forms', label: 'Forms', content: <ReportForms /> },
        ]}
      />
    </Page>
  );
}
