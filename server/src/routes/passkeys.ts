import * as passkeys from '../controllers/passkeys';
import { forAnyone, forStaff } from './route';

const limit = { callsPerAddress: 1500 };

export const passkeyRoutes = [
  forAnyone('post', '/auth/passkey/options', passkeys.beginSignIn, limit),
  forAnyone('post', '/auth/passkey', passkeys.signIn, limit),
  forStaff('get', '/profile/passkeys', passkeys.list),
  forStaff('post', '/profile/passkeys/options', passkeys.beginAdding),
  forStaff('post', '/profile/passkeys', passkeys.add),
  forStaff('delete', '/profile/passkeys/:id', passkeys.remove),
  forAnyone(
    'get',
    '/.well-known/apple-app-site-association',
    passkeys.forApple,
  ),
  forAnyone('get', '/.well-known/assetlinks.json', passkeys.forAndroid),
];
