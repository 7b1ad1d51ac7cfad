import { createAppActions } from './appActions';
import { createBackup } from './backup';
import { createCaptionStore } from './captionStore';
import { createDocumentStore } from './documentStore';
import { createPhraseLibrary } from './phraseLibrary';
import { createReport } from './report';
import { createSpeaker } from './speaker';
import { createSpellingStore } from './spellingStore';
import { createTapFilter } from './tapFilter';

/** Each factory receives the adapters and the services created before it. */
export function createServices(adapters) {
  const services = {
    ...adapters,
    speaker: createSpeaker(adapters),
    documentStore: createDocumentStore(adapters),
    captionStore: createCaptionStore(),
    spellingStore: createSpellingStore(),
    tapFilter: createTapFilter(),
  };
  services.appActions = createAppActions(services);
  services.phraseLibrary = createPhraseLibrary(services);
  services.backup = createBackup(services);
  services.report = createReport(services);
  return services;
}
