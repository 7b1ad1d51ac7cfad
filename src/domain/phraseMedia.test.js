import {
  computePhotoSize,
  countMediaBytes,
  parseExtension,
} from './phraseMedia';

test.each([
  [4032, 3024, 512, 384],
  [3024, 4032, 384, 512],
  [300, 200, 300, 200],
  [9000, 4, 512, 1],
])(
  'sizes a %i x %i photo to %i x %i',
  (width, height, expectedWidth, expectedHeight) => {
    expect(computePhotoSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

test.each([
  ['memo.m4a', 'm4a'],
  ['صوت أمي 2.MP3', 'mp3'],
  ['PTT-2026.01.09.opus ', 'opus'],
  ['تسجيل جديد', null],
  ['د. أحمد', null],
  ['memo.mp3/../x', null],
])('parses the extension of "%s" as %s', (fileName, expected) => {
  expect(parseExtension(fileName)).toBe(expected);
});

test('counts the bytes of photos and recordings, and none for pictograms', () => {
  const phrases = [
    {
      picture: { type: 'photo', fileName: 'photo001.jpg', byteCount: 30 },
      recording: { fileName: 'memo0001.m4a', byteCount: 12 },
    },
    { picture: { type: 'pictogram', icon: 'water' }, recording: null },
  ];

  expect(countMediaBytes(phrases)).toBe(42);
});
