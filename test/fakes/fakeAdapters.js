import { createFakeFiles } from './fakeFiles';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakePickers } from './fakePickers';
import { createFakePrinting } from './fakePrinting';
import { createFakeScreenReader } from './fakeScreenReader';
import { createFakeSharing } from './fakeSharing';
import { createFakeSpeaker } from './fakeSpeaker';
import { createFakeStorage } from './fakeStorage';
import { createFakeVibration } from './fakeVibration';

/** Every adapter of App, plus `fakeSpeaker`, which controls the two audio fakes. */
export function createFakeAdapters({
  storage = createFakeStorage(),
  files = createFakeFiles(),
  GradientView = () => null,
} = {}) {
  const fakeSpeaker = createFakeSpeaker();
  return {
    audioPlayer: fakeSpeaker.audioPlayer,
    deviceSpeech: fakeSpeaker.deviceSpeech,
    fakeSpeaker,
    files,
    GradientView,
    keepAwake: createFakeKeepAwake(),
    pickers: createFakePickers(),
    printing: createFakePrinting(files),
    screenReader: createFakeScreenReader(),
    sharing: createFakeSharing(files),
    storage,
    vibration: createFakeVibration(),
  };
}
