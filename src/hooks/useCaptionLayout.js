import { useRoutes } from '../context/useRoutes';
import { computeCaptionLayout } from '../domain/layout/captionLayout';
import { useFrameLayout } from './useFrameLayout';

/** In one-handed mode the caption is large, unless it would replace the spelling strip. */
export function useCaptionLayout() {
  const frame = useFrameLayout();
  const isLarge = useRoutes(
    routes => frame.isOneHanded && routes.at(-1).sectionId !== 'spell',
  );
  return computeCaptionLayout(frame, isLarge);
}
