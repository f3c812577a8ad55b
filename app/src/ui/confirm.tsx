import type { ReactNode } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that can't be undone. The caller closes it, after either answer. */
export function Confirm({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  onConfirm,
  ...sheet
}: ConfirmProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{message}</Text>
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="plain" label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
