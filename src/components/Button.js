import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { radii } from '../theme/theme';
import { AppText } from './AppText';
import { EnglishLine } from './EnglishLine';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  neutral: { fill: 'surface', content: 'onSurface', border: 'tileOutline' },
  destructive: { fill: 'errorContainer', content: 'error' },
};

const Target = styled(Touchable)`
  min-height: 56px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 4px 16px;
  border: 1px solid ${({ $border }) => $border};
  border-radius: ${radii.button}px;
  background-color: ${({ $fill }) => $fill};
`;

const Labels = styled.View`
  flex-shrink: 1;
`;

export function Button({
  label,
  labelEn,
  Icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, content, border = fill } = VARIANTS[variant];

  return (
    <Target
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      $fill={colors[fill]}
      $border={colors[border]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && Icon && <Icon size={22} color={colors[content]} />}
      <Labels>
        <AppText variant="title" color={content} align="center">
          {label}
        </AppText>
        <EnglishLine color={content} align="center">
          {labelEn}
        </EnglishLine>
      </Labels>
    </Target>
  );
}
