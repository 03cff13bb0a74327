import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {v4 as createUuid} from 'uuid';

import type {FileSharingService, RemoteFile} from '../fileSharing';

const DIRECTORY_NAME = 'attachments';

const downloadFile = ({url, headers, fileName}: RemoteFile): Promise<File> => {
  // A directory per download keeps files with the same name apart.
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, createUuid());
  directory.create({intermediates: true});
  const pathSegment = fileName.replace(/[/\\]|^\.+$/g, '_');
  return File.downloadFileAsync(url, new File(directory, pathSegment), {
    headers,
  });
};

export const nativeFileSharing: FileSharingService = {
  openFile: async remoteFile => {
    const file = await downloadFile(remoteFile);
    const options = {mimeType: remoteFile.mimeType};
    if (await file.canPreview(options)) {
      await file.preview(options);
    } else {
      await shareAsync(file.uri, options);
    }
  },
  shareFile: async remoteFile => {
    const file = await downloadFile(remoteFile);
    await shareAsync(file.uri, {mimeType: remoteFile.mimeType});
  },
  deleteDownloads: () => {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};
