import { redactMessage } from './redact-message';

it.each([
  ['uri=content://provider/tree/1A%3AWedding cannot be opened', 'uri=<uri> cannot be opened'],
  ['cannot write /private/var/mobile/Wedding day/take.mov', 'cannot write <path>'],
  ['The folder “Mum’s wedding” is read-only', 'The folder <name> is read-only'],
  ['Der Ordner „Hochzeit“ fehlt', 'Der Ordner <name> fehlt'],
  ['fps=120 is not in frameRates=[30, 60]', 'fps=120 is not in frameRates=[30, 60]'],
])('turns "%s" into "%s"', (message, expectedMessage) => {
  expect(redactMessage(message)).toBe(expectedMessage);
});
