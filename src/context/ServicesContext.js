import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The adapters and services from createServices. The value never changes. */
export function useServices() {
  return useContext(ServicesContext);
}
