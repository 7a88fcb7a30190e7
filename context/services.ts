import { createContext, useContext } from 'react';
import type { Adapters } from '@/services/adapters';
import type { Backend } from '@/services/backend/backend';

export type Services = Adapters & { backend: Backend };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
