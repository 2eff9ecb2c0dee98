import type { Connectivity } from '@rotalight/app/device/types';
import type { Cell } from './cell';

export function createConnectivity(online: Cell<boolean>): Connectivity {
  return {
    watch(listener) {
      listener(online.get());
      return online.subscribe(listener);
    },
  };
}
