import { useSetting } from '../context/useAppState';
import { AppText } from './AppText';

/** English for staff without Arabic; renders nothing while `englishLine` is off. */
export function EnglishLine({ children, ...textProps }) {
  const isEnabled = useSetting('englishLine');
  if (!isEnabled || !children) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      accessibilityLanguage="en"
      {...textProps}
    >
      {children}
    </AppText>
  );
}
