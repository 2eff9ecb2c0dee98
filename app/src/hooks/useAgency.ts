import type { Module } from '@rotalight/core/agency/menu';
import type { Agency } from '@rotalight/core/agency/schemas';
import type { Format } from '@rotalight/core/format/createFormat';
import { createContext } from 'react';
import { useProvided } from './useProvided';

export const AgencyContext = createContext<{
  agency: Agency;
  format: Format;
} | null>(null);

export function useAgency(): Agency {
  return useProvided(AgencyContext).agency;
}

export function useFormat(): Format {
  return useProvided(AgencyContext).format;
}

export function useIsModuleOn(module: Module): boolean {
  return useAgency().config.enabledModules.includes(module);
}
