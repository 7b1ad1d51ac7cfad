import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

export function useCaption() {
  return useStore(useServices().captionStore);
}
