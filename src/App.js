import { useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import styled, { ThemeProvider } from 'styled-components/native';
import { StorageNotice } from './components/StorageNotice';
import { ServicesContext } from './context/ServicesContext';
import { useAppState, useSetting } from './context/useAppState';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { usePreventAppExit } from './hooks/usePreventAppExit';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/Crash/ErrorBoundary';
import { createServices } from './services/createServices';
import { createTheme } from './theme/theme';

const RTL_STYLE = { direction: 'rtl' };

const Root = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

// Until the settings are loaded only the dark background shows, as on the launch screen.
function ThemedApp() {
  const isLoaded = useAppState(state => state.isLoaded);
  const darkTheme = useSetting('darkTheme');
  const fontStep = useSetting('fontStep');
  const theme = useMemo(
    () => createTheme({ darkTheme, fontStep }),
    [darkTheme, fontStep],
  );
  useAppLifecycle();
  usePreventAppExit();

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={darkTheme ? 'light-content' : 'dark-content'} />
      <Root style={RTL_STYLE} testID="app-root">
        {isLoaded && (
          <ErrorBoundary>
            <RootNavigator />
            <StorageNotice />
          </ErrorBoundary>
        )}
      </Root>
    </ThemeProvider>
  );
}

/** The entry point supplies the device `adapters` and the safe-area context. */
export function App({ adapters }) {
  const [services] = useState(() => createServices(adapters));
  return (
    <ServicesContext value={services}>
      <ThemedApp />
    </ServicesContext>
  );
}
