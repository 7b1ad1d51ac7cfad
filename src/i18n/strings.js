import { about } from './strings/about';
import { backup } from './strings/backup';
import { common } from './strings/common';
import { phraseEditor } from './strings/phraseEditor';
import { report } from './strings/report';
import { settings } from './strings/settings';
import { soundCheck } from './strings/soundCheck';
import { speaker } from './strings/speaker';
import { storage } from './strings/storage';
import { usageLog } from './strings/usageLog';

export const strings = {
  about,
  backup,
  common,
  phraseEditor,
  report,
  settings,
  soundCheck,
  speaker,
  storage,
  usageLog,
};
