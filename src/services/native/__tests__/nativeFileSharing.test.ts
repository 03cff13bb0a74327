import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import {nativeFileSharing} from '../nativeFileSharing';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const REMOTE_FILE = {
  url: 'https://api.test/messages/m1/attachments/0',
  headers: {Authorization: 'Bearer token'},
  fileName: 'lease.pdf',
  mimeType: 'application/pdf',
};

const mockDownloads = () => {
  const files: File[] = [];
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination) => {
      const file = new File(destination.uri);
      await file.write('content');
      files.push(file);
      return file;
    });
  return files;
};

it('previews a file that the system can show', async () => {
  mockDownloads();
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

  await nativeFileSharing.openFile(REMOTE_FILE);

  expect(preview).toHaveBeenCalledWith({mimeType: 'application/pdf'});
});

it('opens the share sheet for a file that has no preview', async () => {
  const files = mockDownloads();
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

  await nativeFileSharing.openFile(REMOTE_FILE);

  expect(shareAsync).toHaveBeenCalledWith(files[0]?.uri, {
    mimeType: 'application/pdf',
  });
});

it('keeps a name with path separators inside the download directory', async () => {
  const files = mockDownloads();

  await nativeFileSharing.shareFile({
    ...REMOTE_FILE,
    fileName: '../../lease.pdf',
  });

  expect(files[0]?.uri).toMatch(/\/attachments\/[\w-]+\/\.\._\.\._lease\.pdf$/);
});

it('deletes the downloads', async () => {
  const files = mockDownloads();
  await nativeFileSharing.shareFile(REMOTE_FILE);

  nativeFileSharing.deleteDownloads();

  expect(files[0]?.exists).toBe(false);
});
