// On a phone an idle callback runs as soon as no other task is waiting. Chromium
// can hold one back until the next touch, and Safari has none.
window.requestIdleCallback = setTimeout;
window.cancelIdleCallback = clearTimeout;
