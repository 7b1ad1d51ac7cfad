import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from './AppText';
import { EnglishLine } from './EnglishLine';
import { IconBadge } from './IconBadge';
import { Fill } from './Flex';
import { Touchable } from './Touchable';

const Content = styled.View`
  min-height: 64px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
`;

/** A row of a Card. With `onPress` it ends in a chevron unless `trailing` is given. */
export function ListRow({
  Icon,
  tone,
  title,
  titleEn,
  subtitle,
  trailing,
  onPress,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const chevron = <ChevronLeft size={22} color={colors.onSurfaceVariant} />;
  const content = (
    <Content>
      <IconBadge Icon={Icon} tone={tone} />
      <Fill>
        <AppText variant="title">{title}</AppText>
        <EnglishLine>{titleEn}</EnglishLine>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      {trailing ?? (onPress && chevron)}
    </Content>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      accessibilityRole="button"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}
