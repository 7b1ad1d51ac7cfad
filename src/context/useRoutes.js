import { useStore } from 'zustand';
import { getVisibleSectionId } from '../services/routeStore';
import { useServices } from './ServicesContext';

export function useRoutes(selector) {
  return useStore(useServices().routeStore, state => selector(state.routes));
}

/** A route that is not open waits on its first page. */
export function usePageIndex(routeId) {
  return useRoutes(
    routes => routes.find(route => route.id === routeId)?.pageIndex ?? 0,
  );
}

export function useIsSectionVisible(sectionId) {
  return useRoutes(routes => getVisibleSectionId(routes) === sectionId);
}
