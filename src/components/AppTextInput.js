// eslint-disable-next-line no-restricted-imports -- the one TextInput primitive
import { TextInput } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { fonts, radii } from '../theme/theme';

// Unlike Text, TextInput does not mirror textAlign in a right-to-left layout.
const Input = styled(TextInput)`
  min-height: 56px;
  padding: 12px 16px;
  border-width: 1.5px;
  border-radius: ${radii.button}px;
  border-color: ${({ theme, $hasError }) =>
    $hasError ? theme.colors.error : theme.colors.tileOutline};
  background-color: ${({ theme }) => theme.colors.surface};
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: '${fonts.bold}';
  font-size: ${({ theme }) => 20 * theme.variantScale}px;
  text-align: right;
`;

export function AppTextInput({ hasError = false, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <Input
      $hasError={hasError}
      allowFontScaling={false}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.onSurfaceVariant}
      {...inputProps}
    />
  );
}
