import { addDays, dateAt, instantOf, type IsoDate, isoInstant, type Zone } from '@campus/core/campus-time';
import { daysOf } from '@campus/core/features/events/event-time';
import type { EventTimes } from '@campus/core/features/events/fields';
import type { ReactNode } from 'react';
import { BooleanInput, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCampus } from '../../data/use-campus';
import { CampusTimeInput } from '../../inputs/campus-time-input';
import type { InputProps } from '../../inputs/input-props';
import { InputRow } from '../../inputs/input-row';

const getMidnight = (zone: Zone, date: IsoDate, dayOffset: number): string =>
  isoInstant(instantOf(zone, addDays(date, dayOffset)));

/** A date that is stored as the campus midnight `dayOffset` days later. */
function CampusDateInput({ dayOffset, ...input }: InputProps & { dayOffset: number }): ReactNode {
  const { zone } = useCampus();
  return (
    <TextInput
      {...input}
      type="date"
      format={(value?: string | null) => (value ? addDays(dateAt(zone, Date.parse(value)), -dayOffset) : '')}
      parse={(date: string) => (date ? getMidnight(zone, date, dayOffset) : null)}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '2999-12-31' } }}
    />
  );
}

/** An all-day event runs from midnight to an exclusive midnight, but editors enter its first and last day. */
export function EventTimeInputs(): ReactNode {
  const { zone } = useCampus();
  const { getValues, setValue } = useFormContext<EventTimes>();
  const isAllDay = useWatch<EventTimes>({ name: 'allDay' });

  function roundToWholeDays(): void {
    const { startsAt, endsAt } = getValues();
    if (!startsAt) return;
    const { firstDay, lastDay } = daysOf({ startsAt, endsAt: endsAt || startsAt, allDay: true }, zone);
    setValue('startsAt', getMidnight(zone, firstDay, 0));
    setValue('endsAt', getMidnight(zone, lastDay, 1));
  }

  return (
    <>
      <BooleanInput source="allDay" label="All day" helperText={false} onChange={roundToWholeDays} />
      {isAllDay ? (
        <InputRow>
          <CampusDateInput source="startsAt" label="First day" dayOffset={0} />
          <CampusDateInput source="endsAt" label="Last day" dayOffset={1} />
        </InputRow>
      ) : (
        <InputRow>
          <CampusTimeInput source="startsAt" label="Starts" />
          <CampusTimeInput source="endsAt" label="Ends" />
        </InputRow>
      )}
    </>
  );
}
