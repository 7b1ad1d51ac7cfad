const { listClips } = require('./clipCatalog');

test('lists a message once per voice', () => {
  const clips = listClips([{ id: 'bn_water', audioFile: 'bn_water.mp3' }]);

  expect(clips.map(({ name }) => name)).toEqual([
    'standard/bn_water.mp3',
    'higher/bn_water.mp3',
  ]);
});

test('names a message that has no speech text', () => {
  expect(() => listClips([{ id: 'unknown', audioFile: 'a.mp3' }])).toThrow(
    'no speech text for id "unknown"',
  );
});
