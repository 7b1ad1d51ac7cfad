const path = require('node:path');
const speechTexts = require('./speechTexts.json');
const { VOICES } = require('./synthesizeSpeech');

const AUDIO_DIRECTORY = path.join(__dirname, '../../src/assets/audio');

const MESSAGES = [
  ...require('../../src/data/phrases.json'),
  ...require('../../src/data/conversationPhrases.json'),
  ...require('../../src/data/urgentPhrases.json'),
  ...require('../../src/data/painSentences.json'),
  ...require('../../src/data/toolbarPhrases.json'),
];

function getSpeechText(id) {
  if (!speechTexts[id]) {
    throw new Error(`speechTexts.json has no speech text for id "${id}".`);
  }
  return speechTexts[id];
}

/** Returns one clip for each voice and each of `messages`. */
function listClips(messages) {
  return VOICES.flatMap(voice =>
    messages.map(({ id, audioFile }) => ({
      name: `${voice}/${audioFile}`,
      filePath: path.join(AUDIO_DIRECTORY, voice, audioFile),
      voice,
      speechText: getSpeechText(id),
    })),
  );
}

module.exports = { AUDIO_DIRECTORY, MESSAGES, listClips };
