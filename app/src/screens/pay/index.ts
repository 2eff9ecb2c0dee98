import { PayDocumentScreen } from './PayDocumentScreen';
import { PayScreen } from './PayScreen';

export const payScreens = { Pay: PayScreen, PayDocument: PayDocumentScreen };
