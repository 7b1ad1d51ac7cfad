import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { strings } from '../i18n/strings';
import { AppText } from './AppText';
import { EnglishLine } from './EnglishLine';
import { IconButton } from './IconButton';
import { Fill } from './Flex';

const MAX_CONTENT_WIDTH = 680;

// The layout is right-to-left, so the physical right inset is the start inset.
const Screen = styled.KeyboardAvoidingView`
  flex: 1;
  padding-start: ${({ $insets }) => $insets.right}px;
  padding-end: ${({ $insets }) => $insets.left}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Header = styled.View`
  min-height: ${({ $insets }) => $insets.top + 56}px;
  flex-direction: row;
  align-items: center;
  padding: ${({ $insets }) => $insets.top}px 4px 4px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Footer = styled.View`
  align-items: center;
  padding: 12px 16px ${({ $insets }) => Math.max($insets.bottom, 12)}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const FooterContent = styled.View`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH - 32}px;
`;

/** The contentContainerStyle for a list inside `<CarerFrame isScrollable={false}>`. */
export function useCarerContentStyle() {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: 16,
    paddingBottom: insets.bottom + 24,
  };
}

// The title commits first, so that the screen slides in while the rest renders.
// useDeferredValue would render the rest in slices, which takes longer.
function Deferred({ children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);
  return isMounted ? children : null;
}

/** The frame of every carer screen. `footer` stays above the keyboard. */
export function CarerFrame({
  title,
  titleEn,
  action,
  footer,
  isScrollable = true,
  testID,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const contentStyle = { ...useCarerContentStyle(), gap: 12 };

  return (
    <Screen behavior="padding" testID={testID} $insets={insets}>
      <Header $insets={insets}>
        <IconButton
          Icon={ArrowRight}
          label={strings.common.back}
          color="onSurface"
          testID="header-back"
          onPress={() => navigation.goBack()}
        />
        <Fill>
          <AppText accessibilityRole="header" variant="headline">
            {title}
          </AppText>
          <EnglishLine>{titleEn}</EnglishLine>
        </Fill>
        <Deferred>{action}</Deferred>
      </Header>
      <Deferred>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <Fill>{children}</Fill>
        )}
        {footer && (
          <Footer $insets={insets}>
            <FooterContent>{footer}</FooterContent>
          </Footer>
        )}
      </Deferred>
    </Screen>
  );
}
