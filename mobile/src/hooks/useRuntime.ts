import { createContext } from 'react';
import type { DeviceServices } from '../device/deviceServices';
import type { Runtime } from '../store/runtime';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'AppProviders');
}

export function useServices(): DeviceServices {
  return useRuntime().services;
}
