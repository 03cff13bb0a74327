import type {FileSharingService, RemoteFile} from 'src/services/fileSharing';

const objectUrls: string[] = [];

/** The browser's download stands in for the preview and the share sheet. */
const saveFile = async ({url, headers, fileName}: RemoteFile) => {
  const response = await fetch(url, {headers});
  if (!response.ok) {
    throw new Error(`GET ${url} failed with status ${response.status}`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
};

export const webFileSharing: FileSharingService = {
  openFile: saveFile,
  shareFile: saveFile,
  deleteDownloads: () =>
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
};
