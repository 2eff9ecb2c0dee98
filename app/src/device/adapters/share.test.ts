import Share from 'react-native-share';
import { sharePdf, shareText } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  ['a PDF', () => sharePdf('file:///cache/7.pdf', 'Invoice 7')],
  ['a link', () => shareText('https://example.com/rota.ics')],
])('closing the share sheet for %s is not an error', async (_what, share) => {
  await share();

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});
