import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { getVisibleSectionId } from '../services/routeStore';

/**
 * Calls `onChange(sectionId)` when another section comes into view, and on
 * return from the carer screens. `sectionId` is null when those open.
 */
export function useSectionChange(onChange) {
  const navigation = useNavigation();
  const { routeStore } = useServices();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const unsubscribers = [
      navigation.addListener('blur', () => handleChange(null)),
      navigation.addListener('focus', () =>
        handleChange(getVisibleSectionId(routeStore.getState().routes)),
      ),
      routeStore.subscribe((state, previousState) => {
        const sectionId = getVisibleSectionId(state.routes);
        if (sectionId !== getVisibleSectionId(previousState.routes)) {
          handleChange(sectionId);
        }
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation, routeStore]);
}
