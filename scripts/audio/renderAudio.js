const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { MESSAGES, listClips } = require('./clipCatalog');
const { writeClipIndex } = require('./clipIndex');
const {
  createManifestEntry,
  isRenderRequired,
  readManifest,
  writeManifest,
} = require('./clipManifest');
const { encodeClip } = require('./encodeClip');
const { formatTranscription } = require('./phoneSet');
const { synthesizeSpeech } = require('./synthesizeSpeech');
const { transcribeText } = require('./transcribeText');
const { disableGlobalVariance, verifyModel } = require('./voiceModel');

function renderClips(voicePath, temporaryDirectory) {
  const clips = listClips(MESSAGES);
  const manifest = readManifest();
  // Transcribing first reports a vowelling error before any file changes.
  const pendingClips = clips
    .filter(clip => isRenderRequired(clip, manifest))
    .map(clip => ({ ...clip, phonesByWord: transcribeText(clip.speechText) }));

  const modelPath = path.join(temporaryDirectory, 'patched.htsvoice');
  const wavPath = path.join(temporaryDirectory, 'speech.wav');
  const modelBytes = disableGlobalVariance(fs.readFileSync(voicePath));
  fs.writeFileSync(modelPath, modelBytes);

  for (const clip of pendingClips) {
    const { name, filePath, voice, phonesByWord } = clip;
    synthesizeSpeech({ phonesByWord, voice, modelPath, wavPath });
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, encodeClip(wavPath));
    // Written per clip, so that an interrupted run can resume.
    manifest[name] = createManifestEntry(clip);
    writeManifest(manifest, clips);
    console.log(`${name}: ${formatTranscription(phonesByWord)}`);
  }
  console.log(`Rendered ${pendingClips.length} of ${clips.length} clips.`);
}

async function renderAudio(args) {
  if (args.length !== 1) {
    throw new Error(
      `Expected 1 argument, received ${args.length}. Usage: npm run render:audio -- VOICE_PATH`,
    );
  }
  const [voicePath] = args;
  verifyModel(voicePath);

  const temporaryDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'nabra-audio-'),
  );
  try {
    renderClips(voicePath, temporaryDirectory);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
  await writeClipIndex(MESSAGES);
}

renderAudio(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
