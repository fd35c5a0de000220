import { meetingFields } from './meetingForm';

test.each([
  ['a link without a scheme', ' zoom.us/j/123 ', 'https://zoom.us/j/123'],
  ['a link that ends with a period', 'https://zoom.us/j/123?pwd=a.', 'https://zoom.us/j/123?pwd=a.'],
  [
    'an invitation',
    'Join Zoom Meeting https://zoom.us/j/123?pwd=a.1 Meeting ID: 123',
    'https://zoom.us/j/123?pwd=a.1',
  ],
  [
    'a sentence',
    'Video call link: https://meet.google.com/abc-defg-hij.',
    'https://meet.google.com/abc-defg-hij',
  ],
])('joinUrl accepts %s', (_description, text, expectedUrl) => {
  expect(meetingFields.joinUrl.parse(text)).toBe(expectedUrl);
});

test.each(['http://zoom.us/j/123', 'Ask Dana for the link'])('joinUrl refuses "%s"', (text) => {
  expect(meetingFields.joinUrl.safeParse(text).success).toBe(false);
});
