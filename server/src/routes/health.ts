import * as health from '../controllers/health';
import { forAnyone } from './route';

export const healthRoutes = [forAnyone('get', '/health', health.check)];
