import type {IconName} from 'src/theme';

const ICONS_BY_MEDIA_TYPE: [string, IconName][] = [
  ['image/', 'image'],
  ['video/', 'videocam'],
  ['audio/', 'musical-notes'],
  ['message/', 'mail'],
  ['text/calendar', 'calendar'],
  ['application/ics', 'calendar'],
];

export const getAttachmentIcon = (mimeType: string): IconName =>
  ICONS_BY_MEDIA_TYPE.find(([prefix]) => mimeType.startsWith(prefix))?.[1] ??
  'document-text';

export const formatFileSize = (byteCount: number): string => {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1000).toFixed(1)} MB`;
};
