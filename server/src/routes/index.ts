import { agencyRoutes } from './agency';
import { alertRoutes } from './alerts';
import { approvalRoutes } from './approvals';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { availabilityRoutes } from './availability';
import { bankRoutes } from './bank';
import { calendarRoutes } from './calendar';
import { chatRoutes } from './chat';
import { documentRoutes } from './documents';
import { expenseRoutes } from './expenses';
import { fileRoutes } from './files';
import { healthRoutes } from './health';
import { importRoutes } from './imports';
import { newsRoutes } from './news';
import { notificationRoutes } from './notifications';
import { passkeyRoutes } from './passkeys';
import { payRoutes } from './pay';
import { payrollRoutes } from './payroll';
import { profileRoutes } from './profile';
import { reportRoutes } from './reports';
import { requestRoutes } from './requests';
import { shiftRoutes } from './shifts';
import { siteRoutes } from './sites';
import { staffRoutes } from './staff';
import { timesheetRoutes } from './timesheets';
import { welfareRoutes } from './welfare';

export const routes = [
  ...shiftRoutes,
  ...attendanceRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...agencyRoutes,
  ...fileRoutes,
  ...siteRoutes,
  ...staffRoutes,
  ...welfareRoutes,
  ...alertRoutes,
  ...availabilityRoutes,
  ...calendarRoutes,
  ...requestRoutes,
  ...timesheetRoutes,
  ...expenseRoutes,
  ...reportRoutes,
  ...chatRoutes,
  ...newsRoutes,
  ...notificationRoutes,
  ...payRoutes,
  ...payrollRoutes,
  ...profileRoutes,
  ...documentRoutes,
  ...bankRoutes,
  ...passkeyRoutes,
  ...approvalRoutes,
  ...importRoutes,
];
