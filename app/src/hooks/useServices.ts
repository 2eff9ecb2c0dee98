import { createContext } from 'react';
import { useSelector } from 'react-redux';
import type { Services } from '../services/createServices';
import type { State } from '../store/store';
import { useProvided } from './useProvided';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  return useProvided(ServicesContext);
}

export function useDevice() {
  return useServices().device;
}

export const useStoreState = useSelector.withTypes<State>();
