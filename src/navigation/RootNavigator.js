import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { strings } from '../i18n/strings';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { PhraseEditorScreen } from '../screens/PhraseEditor/PhraseEditorScreen';
import { PhraseListScreen } from '../screens/PhraseList/PhraseListScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SoundCheckScreen } from '../screens/SoundCheck/SoundCheckScreen';
import { UsageLogScreen } from '../screens/UsageLog/UsageLogScreen';
import { SpeakerNavigator } from './SpeakerNavigator';

const Stack = createNativeStackNavigator();
// iOS cannot present the discard dialog while a swipe back is being cancelled.
const EDITOR_OPTIONS = { gestureEnabled: false };

function createNavigationTheme(isDark, colors) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createNavigationTheme(isDark, colors),
    [isDark, colors],
  );
  const screenOptions = {
    animation: isMotionReduced ? 'none' : 'default',
    // On iOS 26 a drag on the font slider would otherwise swipe back.
    fullScreenGestureEnabled: false,
    headerShown: false,
  };

  return (
    <NavigationContainer
      direction="rtl"
      documentTitle={{ formatter: () => strings.common.appName }}
      theme={theme}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Speaker" component={SpeakerNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="UsageLog" component={UsageLogScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="PhraseList" component={PhraseListScreen} />
        <Stack.Screen
          name="PhraseEditor"
          component={PhraseEditorScreen}
          options={EDITOR_OPTIONS}
        />
        <Stack.Screen name="SoundCheck" component={SoundCheckScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
