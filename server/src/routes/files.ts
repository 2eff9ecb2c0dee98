import * as files from '../controllers/files';
import { forSignedIn } from './route';

export const fileRoutes = [
  forSignedIn('post', '/files', files.upload),
  forSignedIn('get', '/files/:id', files.download),
];
