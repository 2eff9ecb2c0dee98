import * as auth from '../controllers/auth';
import { forAnyone, forSignedIn } from './route';

// The limits are wide, as a site's staff share one network address.
export const authRoutes = [
  forAnyone('post', '/auth/code', auth.askForCode, { callsPerAddress: 300 }),
  forAnyone('post', '/auth/verify', auth.verify, { callsPerAddress: 1500 }),
  forAnyone('post', '/auth/refresh', auth.refresh),
  forSignedIn('post', '/auth/sign-out', auth.leave),
];
