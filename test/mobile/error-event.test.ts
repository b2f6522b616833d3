import { parseStackLine, pickAllowedFields } from '../../apps/mobile/src/device/error-event';

test.each([
  ['save', 'index.android.bundle'],
  ['?anon_0_', 'InternalBytecode.js'],
  ['anonymous', '/private/var/containers/Bundle/Application/1A2B/Seasickness.app/main.jsbundle'],
])('parses the Hermes frame of %s in %s', (functionName, filename) => {
  expect(parseStackLine(`    at ${functionName} (address at ${filename}:1:2345)`)).toMatchObject({
    function: functionName,
    filename,
    lineno: 1,
    colno: 2345,
  });
});

test.each(['at anchor off Cowes', '    at sea (Solent 12:30:45)', 'skipper@example.com/log:1:2'])(
  'does not parse the message line %p as a frame',
  (line) => expect(parseStackLine(line)).toBeUndefined(),
);

test.each([
  ['iOS', 'Error code 13: database or disk is full'],
  // NativeDatabaseBinding.cpp appends the code to the message as a character.
  ['Android', 'Error code \u000d: database or disk is full'],
])("finds the result code in expo-sqlite's message on %s", (_platform, value) => {
  const event = pickAllowedFields({ exception: { values: [{ type: 'Error', value }] } });
  expect(event.exception.values[0].value).toBe('SQLITE_FULL');
});
