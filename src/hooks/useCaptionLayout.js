import { useRoutes } from '../context/useRoutes';
import { computeCaptionLayout } from '../domain/layout/captionLayout';
import { getVisibleSectionId } from '../services/routeStore';
import { useFrameLayout } from './useFrameLayout';

/** In one-handed mode the caption is large, unless it would replace the spelling strip. */
export function useCaptionLayout() {
  const frame = useFrameLayout();
  const isLarge = useRoutes(
    routes => frame.isOneHanded && getVisibleSectionId(routes) !== 'spell',
  );
  return computeCaptionLayout(frame, isLarge);
}
