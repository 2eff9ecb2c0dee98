import { agencyRoutes } from './agency';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { fileRoutes } from './files';
import { healthRoutes } from './health';
import { shiftRoutes } from './shifts';
import { siteRoutes } from './sites';
import { staffRoutes } from './staff';

export const routes = [
  ...shiftRoutes,
  ...attendanceRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...agencyRoutes,
  ...fileRoutes,
  ...siteRoutes,
  ...staffRoutes,
];
