import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

/** Re-renders only when the selected value changes, so `selector` must not build a new object. */
export function useAppState(selector) {
  return useStore(useServices().documentStore, selector);
}

export function useSetting(name) {
  return useAppState(state => state.document.settings[name]);
}
