import { createContext, useContext } from 'react';

export const LayerContext = createContext({
  isActive: true,
  getIsVisible: () => true,
});

/**
 * The state of the enclosing Layer. `getIsVisible` changes as the layer is shown
 * or hidden, for event handlers. `isActive` follows one render later, so that
 * showing a layer does not wait for its controls to render.
 */
export function useLayer() {
  return useContext(LayerContext);
}
