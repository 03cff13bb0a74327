import {useState} from 'react';

import type {Attachment} from 'src/apis/generatedApi';
import {useAppConfig} from 'src/contexts/AppConfigContext';
import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {useToast} from 'src/contexts/ToastProvider';
import {useAppSelector} from 'src/redux/hooks';
import {selectSessionToken} from 'src/redux/sessionSlice';
import type {RemoteFile} from 'src/services/fileSharing';

export const useAttachment = (
  messageId: string,
  {index, fileName, mimeType}: Attachment,
) => {
  const {apiUrl} = useAppConfig();
  const {fileSharing} = useDeviceServices();
  const {showToast} = useToast();
  const sessionToken = useAppSelector(selectSessionToken);
  const [isDownloading, setIsDownloading] = useState(false);

  const presentFile = async (present: (file: RemoteFile) => Promise<void>) => {
    setIsDownloading(true);
    try {
      await present({
        url: `${apiUrl}/messages/${messageId}/attachments/${index}`,
        headers: {Authorization: `Bearer ${sessionToken}`},
        fileName,
        mimeType,
      });
    } catch {
      showToast({
        message:
          'The file didn’t download. Check your connection and try again.',
      });
    }
    setIsDownloading(false);
  };

  return {
    isDownloading,
    openAttachment: () => presentFile(fileSharing.openFile),
    shareAttachment: () => presentFile(fileSharing.shareFile),
  };
};
