import type { ConfigChange } from '@rotalight/core/agency/schemas';
import { api } from '../../services/api';
import { showDone } from '../../services/messages';

export async function saveConfig(change: ConfigChange) {
  await api.patch('/admin/config', change);
  showDone('Saved. Open phones show it now.');
}
