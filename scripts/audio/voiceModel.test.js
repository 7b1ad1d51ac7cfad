const { disableGlobalVariance } = require('./voiceModel');

test('turns global variance off for spectrum and pitch', () => {
  const header = Buffer.from('USE_GV[MCP]:1\nUSE_GV[LF0]:1\n');

  expect(disableGlobalVariance(header).toString()).toBe(
    'USE_GV[MCP]:0\nUSE_GV[LF0]:0\n',
  );
});

test('preserves binary data', () => {
  const bytes = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));

  expect(disableGlobalVariance(bytes)).toEqual(bytes);
});
