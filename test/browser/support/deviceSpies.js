import { expect } from '@playwright/test';

function installSpies() {
  const activity = { finishedClips: [], spokenTexts: [], vibrations: [] };
  window.deviceActivity = activity;

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function recordPlayback() {
    const { src } = this;
    this.addEventListener('ended', () => activity.finishedClips.push(src));
    return play.call(this);
  };

  navigator.vibrate = durationMs => activity.vibrations.push(durationMs) > 0;

  // Headless Chromium has no voices, so this stands in for an installed Arabic one.
  window.SpeechSynthesisUtterance = class {
    constructor(text) {
      this.text = text;
    }
  };
  speechSynthesis.getVoices = () => [
    { voiceURI: 'arabic', lang: 'ar', localService: true },
  ];
  speechSynthesis.speak = utterance => {
    activity.spokenTexts.push(utterance.text);
    utterance.onstart();
    setTimeout(utterance.onend, 500);
  };
}

/** Call before openApp. Clips really play. */
export async function spyOnDevice(page) {
  await page.addInitScript(installSpies);
}

export function readActivity(page, name) {
  return page.evaluate(key => window.deviceActivity[key], name);
}

export function expectFinishedClip(page, clipName) {
  return expect
    .poll(() => readActivity(page, 'finishedClips'))
    .toEqual([expect.stringContaining(clipName)]);
}
