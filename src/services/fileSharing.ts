export type RemoteFile = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
};

/** `openFile` and `shareFile` download the file first, and reject if that fails. */
export type FileSharingService = {
  /** Uses the system's preview, or the share sheet for a type that has none. */
  openFile: (file: RemoteFile) => Promise<void>;
  shareFile: (file: RemoteFile) => Promise<void>;
  deleteDownloads: () => void;
};
