import { createStore } from 'zustand/vanilla';

// A route is { id, sectionId, pageIndex }. Its id is its sectionId, except for
// a step within a section, such as a letter group.
const INITIAL_STATE = {
  routes: [{ id: 'home', sectionId: 'home', pageIndex: 0 }],
};

export function getVisibleSectionId(routes) {
  return routes.at(-1).sectionId;
}

/** The stack of open speaker screens. The last route is the one in view. */
export function createRouteStore() {
  const store = createStore(() => INITIAL_STATE);

  function openRoute(id, sectionId = id) {
    const { routes } = store.getState();
    if (routes.at(-1).id !== id) {
      store.setState({ routes: [...routes, { id, sectionId, pageIndex: 0 }] });
    }
  }

  function goBack() {
    const { routes } = store.getState();
    if (routes.length > 1) {
      store.setState({ routes: routes.slice(0, -1) });
    }
  }

  function closeRoute(id) {
    store.setState(({ routes }) => ({
      routes: routes.filter(route => route.id !== id),
    }));
  }

  function setPageIndex(id, pageIndex) {
    store.setState(({ routes }) => ({
      routes: routes.map(route =>
        route.id === id ? { ...route, pageIndex } : route,
      ),
    }));
  }

  return {
    ...store,
    openRoute,
    goBack,
    closeRoute,
    setPageIndex,
    reset: () => store.setState(INITIAL_STATE),
  };
}
