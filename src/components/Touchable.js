import { Pressable } from 'react-native';

function getOpacity(isDisabled, isPressed) {
  if (isDisabled) {
    return 0.45;
  }
  return isPressed ? 0.65 : 1;
}

/** The base of every carer control. Speaker controls use TapTarget. */
export function Touchable({ disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        { opacity: getOpacity(disabled, pressed) },
      ]}
      {...pressableProps}
    />
  );
}
