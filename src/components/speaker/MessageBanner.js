import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
import { useCaption } from '../../context/useCaption';
import { useIsSectionVisible } from '../../context/useRoutes';
import {
  BANNER_PADDING,
  computeBannerLayout,
  computeBannerTop,
  NOTICE_CLOSE_ICON_SIZE,
  NOTICE_ENGLISH_FONT_SIZE,
  NOTICE_FONT_SIZE,
  NOTICE_ICON_SIZE,
  TRANSLATION_FONT_SIZE,
} from '../../domain/layout/bannerLayout';
import { isCaptionTruncated } from '../../domain/layout/captionLayout';
import { GAP } from '../../domain/layout/sizes';
import { useCaptionLayout } from '../../hooks/useCaptionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { AppText } from '../AppText';
import { EnglishLine } from '../EnglishLine';
import { IconBadge } from '../IconBadge';
import { Fill, Row } from '../Flex';
import { TapTarget } from './TapTarget';

const AUTO_DISMISS_DELAY_MS = 6000;

const Overlay = styled.View`
  position: absolute;
`;

const Content = styled.View`
  align-self: stretch;
  padding: 0 ${BANNER_PADDING - 1}px;
`;

function Notice({ noticeCode }) {
  const { colors } = useTheme();
  return (
    <>
      <Row $gap={GAP}>
        <IconBadge
          isFilled
          Icon={VolumeX}
          tone="warning"
          size={NOTICE_ICON_SIZE}
        />
        <Fill>
          <AppText isBold align="center" size={NOTICE_FONT_SIZE}>
            {strings.speaker.speechNotices[noticeCode]}
          </AppText>
        </Fill>
        <X size={NOTICE_CLOSE_ICON_SIZE} color={colors.onSurfaceVariant} />
      </Row>
      <EnglishLine align="center" size={NOTICE_ENGLISH_FONT_SIZE}>
        {strings.speaker.speechNoticesEn[noticeCode]}
      </EnglishLine>
    </>
  );
}

function getTestId(noticeCode) {
  if (noticeCode === null) {
    return 'message-banner';
  }
  return noticeCode === 'low_volume' ? 'volume-warning' : 'speech-error-banner';
}

function Banner({ message, noticeCode, isYesNoOnly }) {
  const frame = useFrameLayout();
  const { targetVariants } = useTheme();
  const { captionStore } = useServices();
  const notice = strings.speaker.speechNotices[noticeCode];
  const { fontSize, height } = computeBannerLayout(frame, message, notice);
  const isOverAnswers = useIsSectionVisible('yesno') || isYesNoOnly;
  const top = computeBannerTop(frame, height, isOverAnswers);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice);
    }
  }, [notice]);

  return (
    <Overlay style={{ top, start: frame.margins.start }}>
      <TapTarget
        changesLayout
        label={[message.text, notice, strings.common.close]
          .filter(Boolean)
          .join('. ')}
        width={frame.fullWidth}
        height={height}
        variant={notice ? targetVariants.warning : targetVariants.accent}
        radius={radii.button}
        testID={getTestId(noticeCode)}
        onPress={captionStore.dismissBanner}
      >
        <Content>
          <AppText isBold align="center" size={fontSize}>
            {message.text}
          </AppText>
          <EnglishLine
            isBold
            align="center"
            color="onSurface"
            size={TRANSLATION_FONT_SIZE}
          >
            {message.textEn}
          </EnglishLine>
          {notice && <Notice noticeCode={noticeCode} />}
        </Content>
      </TapTarget>
    </Overlay>
  );
}

/**
 * The whole message in large text, when it was not heard or does not fit its
 * tile or caption. After a failure it stays until a tap, another message or
 * another screen; otherwise it also leaves by itself, because it covers tiles.
 */
export function MessageBanner({ isYesNoOnly }) {
  const captionLayout = useCaptionLayout();
  const { captionStore } = useServices();
  const caption = useCaption();
  const { message, noticeCode, isTileTruncated, isBannerDismissed } = caption;

  const isVisible =
    message !== null &&
    !isBannerDismissed &&
    (noticeCode !== null ||
      isTileTruncated ||
      isCaptionTruncated(message.text, captionLayout));
  const isTemporary =
    isVisible && (noticeCode === null || noticeCode === 'low_volume');

  useEffect(() => {
    if (!isTemporary) {
      return undefined;
    }
    const timer = setTimeout(captionStore.dismissBanner, AUTO_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [caption, isTemporary, captionStore]);

  return isVisible ? (
    <Banner
      message={message}
      noticeCode={noticeCode}
      isYesNoOnly={isYesNoOnly}
    />
  ) : null;
}
