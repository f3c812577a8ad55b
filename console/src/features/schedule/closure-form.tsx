import { addDays, type IsoDate } from '@campus/core/campus-time';
import { academicCalendarContent, type AcademicDateFields } from '@campus/core/features/schedule/content';
import { formatDateRange } from '@campus/core/features/schedule/wording';
import { Button, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Confirm, DateInput, Form, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { schemaResolver } from '../../content/editor/schema-resolver';
import { useApiMutation } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { useToday } from '../../data/use-today';
import { InputRow } from '../../inputs/input-row';
import { Panel } from '../../ui/panel';
import { calendarEndpoints } from './calendar-endpoints';

function DayShortcuts({ today }: { today: IsoDate }): ReactNode {
  const { setValue } = useFormContext<AcademicDateFields>();
  const startDate = useWatch<AcademicDateFields, 'startDate'>({ name: 'startDate' });
  return (
    <ToggleButtonGroup
      exclusive
      aria-label="Day"
      color="primary"
      size="small"
      value={startDate}
      onChange={(_event, date: IsoDate | null) => date && setValue('startDate', date)}
      sx={{ mb: 2, flexWrap: 'wrap', '& button': { px: 2.5, textTransform: 'none' } }}
    >
      <ToggleButton value={today}>Today</ToggleButton>
      <ToggleButton value={addDays(today, 1)}>Tomorrow</ToggleButton>
    </ToggleButtonGroup>
  );
}

export function ClosureForm(): ReactNode {
  const { format } = useCampus();
  const today = useToday();
  const [pendingClosure, setPendingClosure] = useState<AcademicDateFields>();
  const createRequest = useApiMutation(calendarEndpoints.create, {
    done: 'Classes are cancelled. Students and staff get an announcement.',
  });
  const defaultValues: AcademicDateFields = {
    kind: 'closure',
    name: 'Snow day',
    startDate: today,
    endDate: null,
    term: null,
    followsWeekday: null,
  };
  const closeDialog = (): void => setPendingClosure(undefined);

  return (
    <Panel title="Cancel all classes">
      <Form
        key={today}
        defaultValues={defaultValues}
        resolver={schemaResolver(academicCalendarContent.fields)}
        onSubmit={(values: unknown) => setPendingClosure(academicCalendarContent.fields.parse(values))}
        noValidate
        disableInvalidFormNotification
      >
        <DayShortcuts today={today} />
        <InputRow>
          <DateInput source="startDate" label="First day" />
          <DateInput source="endDate" label="Last day" helperText="Leave blank for a single day" />
          <TextInput source="name" label="Reason" helperText="Shown in every schedule" />
        </InputRow>
        <Button type="submit" variant="contained">
          Cancel classes…
        </Button>
      </Form>
      {pendingClosure && (
        <Confirm
          isOpen
          loading={createRequest.isPending}
          title="Cancel every class?"
          content={`${formatDateRange(pendingClosure, format, 'long')}. All students and staff get an announcement.`}
          confirm="Cancel classes and announce"
          cancel="Go back"
          onConfirm={() =>
            createRequest.mutate({ draft: false, fields: pendingClosure }, { onSettled: closeDialog })
          }
          onClose={closeDialog}
        />
      )}
    </Panel>
  );
}
