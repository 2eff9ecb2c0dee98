import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { ExportsPanel } from './ExportsPanel';
import { InvoicesPanel } from './InvoicesPanel';
import { PayslipsPanel } from './PayslipsPanel';

export function PayPage() {
  return (
    <Page title="Pay">
      <PageTabs
        tabs={[
          {
            name: 'exports',
            label: 'Payroll exports',
            content: <ExportsPanel />,
          },
          { name: 'payslips', label: 'Payslips', content: <PayslipsPanel /> },
          { name: 'invoices', label: 'Invoices', content: <InvoicesPanel /> },
        ]}
      />
    </Page>
  );
}
