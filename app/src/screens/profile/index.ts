import { BankDetailsScreen } from './BankDetailsScreen';
import { BankFormScreen } from './BankFormScreen';
import { DocumentFormScreen } from './DocumentFormScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { ProfileItemFormScreen } from './ProfileItemFormScreen';
import { ProfileItemsScreen } from './ProfileItemsScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  Profile: ProfileScreen,
  PersonalDetails: PersonalDetailsScreen,
  ProfileItems: ProfileItemsScreen,
  ProfileItemForm: ProfileItemFormScreen,
  Documents: DocumentsScreen,
  DocumentForm: DocumentFormScreen,
  BankDetails: BankDetailsScreen,
  BankForm: BankFormScreen,
  Passkeys: PasskeysScreen,
};
