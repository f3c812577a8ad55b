import { deleteAccount } from '@campus/core/features/accounts/contract';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useRuntime, useSend } from '../../data';
import { useGo } from '../../shell';
import { Confirm, Row, toast } from '../../ui';

export function DeleteAccountRow(): ReactNode {
  const { session } = useRuntime();
  const go = useGo();
  const { send: requestDeletion, busy } = useSend(deleteAccount);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const response = await requestDeletion({ confirm: 'delete' });
    setIsConfirming(false);
    if (!response) return;
    go('Home');
    await session.signOut();
    toast.success('Your account is deleted');
  }

  return (
    <>
      <Row
        icon={Trash}
        tone="danger"
        title="Delete my account"
        detail="From this app only. Your university account stays."
        onPress={() => setIsConfirming(true)}
      />
      <Confirm
        open={isConfirming}
        title="Delete your account?"
        message="Your points, check-ins, reminders, alerts and calendar link are erased for good, and you are signed out on every device. The university's own records, such as your classes, grades and bills, don't change."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        busy={busy}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
