import { createContext, use } from 'react';
import type { Services } from '../../../domain/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs an AppRoot above it');
  return services;
}
