import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
import { useCaption } from '../../context/useCaption';
import {
  countLines,
  fitFontSizeToBox,
  getLineHeight,
} from '../../domain/textMetrics';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { AppText } from '../AppText';
import { EnglishLine } from '../EnglishLine';
import { IconBadge } from '../IconBadge';
import { Fill, Row } from '../Stack';
import { TapTarget } from './TapTarget';

const PADDING = 12;
const NOTICE_HEIGHT = 84;
const MAX_FONT_SIZE = 44;
const AUTO_DISMISS_DELAY_MS = 6000;

const Overlay = styled.View`
  position: absolute;
`;

const Content = styled.View`
  align-self: stretch;
  padding: 0 ${PADDING - 1}px;
`;

function Notice({ noticeCode }) {
  const { colors } = useTheme();
  return (
    <Row $gap={8} style={{ height: NOTICE_HEIGHT }}>
      <IconBadge isFilled Icon={VolumeX} tone="warning" size={44} />
      <Fill>
        <AppText isBold size={16}>
          {strings.speaker.speechNotices[noticeCode]}
        </AppText>
        <EnglishLine size={12}>
          {strings.speaker.speechNoticesEn[noticeCode]}
        </EnglishLine>
      </Fill>
      <X size={22} color={colors.onSurfaceVariant} />
    </Row>
  );
}

function getTestId(noticeCode) {
  if (noticeCode === null) {
    return 'message-banner';
  }
  return noticeCode === 'low_volume' ? 'volume-warning' : 'speech-error-banner';
}

/**
 * The whole message in large text, when it was not heard or does not fit its
 * tile or caption. After a failure it stays until a tap, another message or
 * another screen; otherwise it also leaves by itself, because it covers tiles.
 */
export function MessageBanner({ captionLayout }) {
  const frame = useFrameLayout();
  const { targetLooks } = useTheme();
  const { captionStore } = useServices();
  const caption = useCaption();
  const { message, noticeCode, isBannerDismissed } = caption;

  const isVisible =
    message !== null &&
    !isBannerDismissed &&
    (noticeCode !== null ||
      message.isTruncated ||
      countLines(message.text, captionLayout.fontSize, captionLayout.width) >
        captionLayout.maxLineCount);
  const isTemporary =
    isVisible && (noticeCode === null || noticeCode === 'low_volume');

  useEffect(() => {
    if (!isTemporary) {
      return undefined;
    }
    const timer = setTimeout(captionStore.dismissBanner, AUTO_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [caption, isTemporary, captionStore]);

  if (!isVisible) {
    return null;
  }

  const textBox = {
    width: frame.fullWidth - 2 * PADDING,
    height: frame.windowSize.height / 3,
  };
  const fontSize = fitFontSizeToBox(message.text, MAX_FONT_SIZE, textBox);
  const textHeight =
    countLines(message.text, fontSize, textBox.width) * getLineHeight(fontSize);
  const notice = strings.speaker.speechNotices[noticeCode];

  return (
    <Overlay
      aria-live="assertive"
      style={{ top: frame.headerBottom + 8, start: frame.margins.start }}
    >
      <TapTarget
        changesLayout
        label={[message.text, notice, strings.common.close]
          .filter(Boolean)
          .join('. ')}
        width={frame.fullWidth}
        height={textHeight + PADDING + (notice ? NOTICE_HEIGHT : PADDING)}
        look={notice ? targetLooks.warning : targetLooks.accent}
        radius={radii.card}
        testID={getTestId(noticeCode)}
        onPress={captionStore.dismissBanner}
      >
        <Content>
          <AppText isBold align="center" size={fontSize}>
            {message.text}
          </AppText>
          {notice && <Notice noticeCode={noticeCode} />}
        </Content>
      </TapTarget>
    </Overlay>
  );
}
