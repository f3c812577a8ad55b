import {
  changeClass,
  type Move,
  NOTE_LENGTH,
  undoClassChange,
} from '@campus/core/features/class-changes/contract';
import { validateMove } from '@campus/core/features/class-changes/rules';
import type { ClassSession } from '@campus/core/features/schedule/class-days';
import { getMySchedule, type Schedule } from '@campus/core/features/schedule/contract';
import { describeHours, formatRoomCode } from '@campus/core/features/schedule/wording';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useCampus, useNow, useOnline, useSend } from '../../data';
import {
  Banner,
  Button,
  ConfirmBody,
  type Option,
  Segments,
  Sheet,
  TextField,
  toast,
  useAnnounce,
} from '../../ui';
import { MoveFields } from './move-fields';

type ChangeKind = 'cancel' | 'move';
const kindOptions: Option<ChangeKind>[] = [
  { value: 'cancel', label: 'Cancel it' },
  { value: 'move', label: 'Move it' },
];
const DISCARD_TITLE = 'Discard this change?';
const sendOptions = { refreshes: [getMySchedule], quiet: true };

interface ChangeClassSheetProps {
  schedule: Schedule;
  session: ClassSession;
  onClose: () => void;
}

export function ChangeClassSheet({ schedule, session, onClose }: ChangeClassSheetProps): ReactNode {
  const { course, usual, change } = session;
  const { zone, format } = useCampus();
  const now = useNow();
  const offline = !useOnline() && 'Connect to change a class';
  const saveRequest = useSend(changeClass, sendOptions);
  const undoRequest = useSend(undoClassChange, sendOptions);

  const slot = change?.movedTo ?? usual;
  const [kind, setKind] = useState<ChangeKind>(change?.movedTo ? 'move' : 'cancel');
  const [move, setMove] = useState<Move>({
    date: slot.date,
    startTime: slot.startTime,
    location: formatRoomCode(slot),
  });
  const [note, setNote] = useState(change?.note ?? '');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const key = { courseId: course.id, date: usual.date, startTime: usual.startTime };
  const moveTo = kind === 'move' ? move : null;
  const moveError = moveTo && validateMove(schedule, usual, moveTo, now, zone);
  const hasUnsavedText = note !== (change?.note ?? '') || move.location !== formatRoomCode(slot);
  const error = saveRequest.error ?? undoRequest.error;
  useAnnounce(isConfirmingDiscard ? DISCARD_TITLE : undefined);

  async function closeOnSuccess(response: Promise<unknown>, outcome: string): Promise<void> {
    if (!(await response)) return;
    onClose();
    toast.success(`${course.code} is ${outcome}. Your students get an announcement.`);
  }

  // The same Sheet asks the question. On iOS, closing two stacked modals at once leaves the lower one on screen.
  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet open title={DISCARD_TITLE} onClose={resumeEditing}>
        <ConfirmBody
          message="What you typed has not been sent."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={resumeEditing}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      open
      title={`Change ${course.code}`}
      subtitle={`${format.date(usual.date)} · ${describeHours(usual, format)}`}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {change && (
        <Button
          kind="secondary"
          icon={Undo2}
          label={change.movedTo ? 'Undo the move' : 'Undo the cancellation'}
          busy={undoRequest.busy}
          disabledBecause={offline}
          onPress={() => closeOnSuccess(undoRequest.send(key), 'back to normal')}
        />
      )}
      <Segments label="Change" options={kindOptions} value={kind} onChange={setKind} />
      {moveTo && <MoveFields move={moveTo} moveError={moveError} onChange={setMove} />}
      <TextField
        label="Note to students"
        hint="Optional. Only this one meeting changes."
        multiline
        maxLength={NOTE_LENGTH}
        value={note}
        onChange={setNote}
      />
      {error && <Banner tone="danger" message={error.message} />}
      <Button
        kind={moveTo ? 'primary' : 'danger'}
        label={moveTo ? 'Move and tell students' : 'Cancel and tell students'}
        busy={saveRequest.busy}
        disabledBecause={offline || (moveError && 'Choose another day or time')}
        onPress={() =>
          closeOnSuccess(saveRequest.send({ ...key, note, moveTo }), moveTo ? 'moved' : 'cancelled')
        }
      />
    </Sheet>
  );
}
