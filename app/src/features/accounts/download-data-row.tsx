import { pathOf } from '@campus/core/api/client';
import { downloadMyData, requestMyData } from '@campus/core/features/accounts/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDevice, useSend } from '../../data';
import { Row, toast } from '../../ui';

export function DownloadDataRow(): ReactNode {
  const { links, serverUrl } = useDevice();
  const { send: requestTicket, busy } = useSend(requestMyData);

  async function downloadData(): Promise<void> {
    if (busy) return;
    const ticket = await requestTicket({});
    if (!ticket) return;
    // The system browser has a download manager on both platforms. The in-app browser on iOS has none.
    const openDownload = (): Promise<boolean> =>
      links.openOutside(serverUrl + pathOf(downloadMyData, ticket));
    // The action covers a pop-up blocker, which silently drops a tab opened after a slow request.
    if (await openDownload()) toast.success('Your file is ready', { label: 'Open', onPress: openDownload });
    else toast.error('You need a web browser to save the file.');
  }

  return (
    <Row
      icon={Download}
      title="Download my data"
      detail={busy ? 'Preparing your file…' : 'One file with all that this app stores about you'}
      external
      onPress={downloadData}
    />
  );
}
