// nanoid reads crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './src/App';
import { audioPlayer } from './src/native/audioPlayer';
import { deviceSpeech } from './src/native/deviceSpeech';
import { files } from './src/native/files';
import { GradientView } from './src/native/GradientView';
import { keepAwake } from './src/native/keepAwake';
import { pickers } from './src/native/pickers';
import { printing } from './src/native/printing';
import { screenReader } from './src/native/screenReader';
import { sharing } from './src/native/sharing';
import { storage } from './src/native/storage';
import { vibration } from './src/native/vibration';

// This call applies from the next launch, so the native projects also make it.
I18nManager.forceRTL(true);

const adapters = {
  audioPlayer,
  deviceSpeech,
  files,
  GradientView,
  keepAwake,
  pickers,
  printing,
  screenReader,
  sharing,
  storage,
  vibration,
};

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);
