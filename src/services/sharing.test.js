import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareEventFile(content) {
  await sharing.shareFile({ fileName: 'booking.ics', content, mimeType: 'text/calendar' });
  const [uri] = Sharing.shareAsync.mock.lastCall;
  return new File(uri);
}

it('passes text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Pay for your place');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Pay for your place' });
});

it('passes a file to the share sheet with its name and type', async () => {
  await shareEventFile('BEGIN:VCALENDAR');

  expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/booking\.ics$/), {
    mimeType: 'text/calendar',
  });
});

it('replaces the content of a file that was shared before', async () => {
  await shareEventFile('first content');

  const file = await shareEventFile('second');

  expect(await file.text()).toBe('second');
});

it('deletes the shared files', async () => {
  const file = await shareEventFile('BEGIN:VCALENDAR');

  sharing.deleteFiles();

  expect(file.exists).toBe(false);
});
