import type { ReactNode } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmBodyProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** The content of `Confirm`, for a sheet that is already open. */
export function ConfirmBody({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  onConfirm,
  onClose,
}: ConfirmBodyProps): ReactNode {
  return (
    <>
      <Text tone="muted">{message}</Text>
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="plain" label={cancelLabel} onPress={onClose} />
    </>
  );
}

/** Asks before something that can't be undone. The caller closes it, after either answer. */
export function Confirm({
  open,
  title,
  ...body
}: ConfirmBodyProps & { open: boolean; title: string }): ReactNode {
  return (
    <Sheet open={open} title={title} onClose={body.onClose}>
      <ConfirmBody {...body} />
    </Sheet>
  );
}
