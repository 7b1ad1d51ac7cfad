import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

export function useSpellingState(selector) {
  return useStore(useServices().spellingStore, selector);
}

export function useIsStripEmpty() {
  return useSpellingState(state => state.text === '');
}
