const { formatTranscription } = require('./phoneSet');
const { syllabifyWord } = require('./syllabifyWord');
const { transcribeText } = require('./transcribeText');

test.each([
  ['treats hamza as a nucleus', 'أُرِيدُ', 'ah | u r | ii d | u'],
  ['treats ayn as a nucleus', 'سَبْعَةٌ', 's a b | E | a t | ua n'],
  ['starts a syllable at a vowel', 'نَعَمْ', 'n a E | a m'],
  ['starts a syllable at rising sonority', 'صَدْرِي', 'S a d | r ii'],
  ['keeps a final cluster in the last syllable', 'صِفْرْ', 'S i f r'],
])('%s', (_, word, expected) => {
  const [phones] = transcribeText(word);

  expect(formatTranscription(syllabifyWord(phones))).toBe(expected);
});
