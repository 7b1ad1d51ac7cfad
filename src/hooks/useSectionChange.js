import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Calls `onChange(sectionId)` when another section comes into view, and on
 * return from the carer screens. `sectionId` is null when those open.
 */
export function useSectionChange(onChange) {
  const navigation = useNavigation();
  const { routeStore } = useServices();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const getSectionId = state => state.routes.at(-1).sectionId;
    const unsubscribers = [
      navigation.addListener('blur', () => handleChange(null)),
      navigation.addListener('focus', () =>
        handleChange(getSectionId(routeStore.getState())),
      ),
      routeStore.subscribe((state, previousState) => {
        if (getSectionId(state) !== getSectionId(previousState)) {
          handleChange(getSectionId(state));
        }
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation, routeStore]);
}
