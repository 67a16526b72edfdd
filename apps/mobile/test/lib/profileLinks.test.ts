import { parseScannedCode } from '../../src/lib/profileLinks';

const OWN_PUBLIC_URL = 'https://tiebeam.example/u/own_handle';

it.each([
  'https://tiebeam.example/u/maya',
  ' HTTPS://TIEBEAM.EXAMPLE/U/MAYA/\n',
  'https://tiebeam.example/u/maya?source=card',
  'tiebeam://u/maya',
  'BEGIN:VCARD\r\nURL;TYPE=WORK:https://example.com\r\nURL:https://tiebeam.example/u/ma\r\n ya\r\nEND:VCARD\r\n',
])('reads the handle in %j', (codeText) => {
  expect(parseScannedCode(codeText, OWN_PUBLIC_URL)).toBe('maya');
});

it.each([
  'http://tiebeam.example/u/maya',
  'https://tiebeam.example:8443/u/maya',
  'https://tiebeam.example.example.com/u/maya',
  'https://tiebeam.example@example.com/u/maya',
  'https://tiebeam.example/terms',
  'tiebeam://u/../me',
  'BEGIN:VCARD\r\nURL:https://example.com/u/maya\r\nEND:VCARD',
  'maya',
])('finds no handle in %j', (codeText) => {
  expect(parseScannedCode(codeText, OWN_PUBLIC_URL)).toBeUndefined();
});
