import { createAppActions } from './appActions';
import { createBackup } from './backup/backup';
import { createCaptionStore } from './captionStore';
import { createDataMaintenance } from './dataMaintenance';
import { createDocumentStore } from './document/documentStore';
import { createPhraseLibrary } from './phraseLibrary/phraseLibrary';
import { createReport } from './report/report';
import { createRouteStore } from './routeStore';
import { createSpeaker } from './speaker/speaker';
import { createSpellingStore } from './spellingStore';
import { createTapFilter } from './tapFilter';
import { createTemporaryFiles } from './temporaryFiles';
import { createTouchEvents } from './touchEvents';

/** Returns `adapters` together with every service. */
export function createServices(adapters) {
  const {
    audioPlayer,
    deviceSpeech,
    files,
    pickers,
    printing,
    sharing,
    storage,
  } = adapters;

  const captionStore = createCaptionStore();
  const routeStore = createRouteStore();
  const spellingStore = createSpellingStore();
  const tapFilter = createTapFilter();
  const touchEvents = createTouchEvents();
  const speaker = createSpeaker({ audioPlayer, deviceSpeech });
  const documentStore = createDocumentStore({ storage, files });
  const temporaryFiles = createTemporaryFiles({ files, sharing });
  const appActions = createAppActions({ documentStore, temporaryFiles });
  const phraseLibrary = createPhraseLibrary({
    documentStore,
    files,
    pickers,
    speaker,
    temporaryFiles,
  });
  const backup = createBackup({
    documentStore,
    files,
    phraseLibrary,
    pickers,
    temporaryFiles,
  });
  const dataMaintenance = createDataMaintenance({
    captionStore,
    documentStore,
    files,
    phraseLibrary,
    spellingStore,
  });
  const report = createReport({
    documentStore,
    printing,
    temporaryFiles,
  });

  return {
    ...adapters,
    appActions,
    backup,
    captionStore,
    dataMaintenance,
    documentStore,
    phraseLibrary,
    report,
    routeStore,
    speaker,
    spellingStore,
    tapFilter,
    temporaryFiles,
    touchEvents,
  };
}
