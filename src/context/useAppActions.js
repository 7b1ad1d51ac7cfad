import { useServices } from './ServicesContext';

/** Separate from useAppState, so that a component that only writes never re-renders. */
export function useAppActions() {
  return useServices().appActions;
}
