import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { BUTTON_SIZE } from '../../domain/layout/sizes';
import { fitFontSizeToLine } from '../../domain/textMetrics';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import { TapTarget } from './TapTarget';

const BASE_FONT_SIZE = 12;
// The largest label that fits under the icon.
const MAX_FONT_SIZE = 21;
const HORIZONTAL_PADDING = 4;

const Label = styled(AppText)`
  align-self: stretch;
`;

/** An icon above a label that scales as far as it fits; `visibleLabel={null}` shows the icon alone. */
export const SpeakerButton = memo(function SpeakerButtonView({
  Icon,
  picture,
  label,
  visibleLabel = label,
  variantName = 'tile',
  width,
  height = BUTTON_SIZE,
  ...targetProps
}) {
  const { targetVariants, fontScale } = useTheme();
  const variant = targetVariants[variantName];
  const maxFontSize = Math.min(BASE_FONT_SIZE * fontScale, MAX_FONT_SIZE);
  const icon = (
    <Icon
      color={variant.content}
      size={visibleLabel ? 26 : 36}
      strokeWidth={2.5}
    />
  );

  return (
    <TapTarget
      label={label}
      variant={variant}
      width={width}
      height={height}
      {...targetProps}
    >
      {picture ? (
        <Row $gap={8}>
          {picture}
          {icon}
        </Row>
      ) : (
        icon
      )}
      {visibleLabel && (
        <Label
          isBold
          align="center"
          color={variant.content}
          size={fitFontSizeToLine(
            visibleLabel,
            maxFontSize,
            width - 2 * HORIZONTAL_PADDING,
          )}
        >
          {visibleLabel}
        </Label>
      )}
    </TapTarget>
  );
});
