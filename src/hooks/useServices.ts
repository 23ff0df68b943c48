import { createContext, use } from 'react';

import type { Environment, Services } from '@services/createServices';

export const EnvironmentContext = createContext<Environment | null>(null);
export const ServicesContext = createContext<Services | null>(null);

/** For components that also render while the database is not open. */
export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment was called outside EnvironmentContext');
  }
  return environment;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
