import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../domain/preferences/preferences';
import type { Services } from '../services/createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens must be rendered inside Root');
  return services;
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useServices().preferences, (preferences) => preferences[key]);
}
