// First, because react-native-web's lists keep the idle callback that they find on import.
import './idleCallbacks';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { DOCUMENT_KEY } from '../src/services/document/documentPersistence';
import { audioPlayer } from './adapters/audioPlayer';
import { deviceSpeech } from './adapters/deviceSpeech';
import { createFiles } from './adapters/files';
import { GradientView } from './adapters/GradientView';
import { keepAwake } from './adapters/keepAwake';
import { pickers } from './adapters/pickers';
import { printing } from './adapters/printing';
import { screenReader } from './adapters/screenReader';
import { sharing } from './adapters/sharing';
import { storage } from './adapters/storage';
import { vibration } from './adapters/vibration';
import { loadFonts } from './loadFonts';
import { PreviewWindow } from './PreviewWindow';
import { createSampleDocument } from './sampleData';

async function startPreview() {
  const query = new URLSearchParams(window.location.search);
  if (query.has('sample') && (await storage.getItem(DOCUMENT_KEY)) === null) {
    await storage.setItem(DOCUMENT_KEY, JSON.stringify(createSampleDocument()));
  }

  const [files] = await Promise.all([createFiles(), loadFonts()]);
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

  registerRootComponent(() => (
    <PreviewWindow
      topInset={Number(query.get('top'))}
      bottomInset={Number(query.get('bottom'))}
    >
      <App adapters={adapters} />
    </PreviewWindow>
  ));
}

startPreview();
