import { findStudent } from '@campus/core/features/check-in/desk-contract';
import { Alert, Box, Button, TextField } from '@mui/material';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useApiQuery } from '../../data/use-api';
import { PageFrame } from '../../ui/page-frame';
import { QueryView } from '../../ui/query-view';
import { CorrectionLog } from './correction-log';
import { StudentPanel } from './student-panel';
import { StudentPrizes } from './student-prizes';

export function DeskPage(): ReactNode {
  const [inputText, setInputText] = useState('');
  const [idOrEmail, setIdOrEmail] = useState('');
  const query = useApiQuery(findStudent, { idOrEmail }, { enabled: !!idOrEmail });

  function submitSearch(event: SyntheticEvent): void {
    event.preventDefault();
    if (idOrEmail && inputText.trim() === idOrEmail) void query.refetch();
    setIdOrEmail(inputText.trim());
  }

  return (
    <PageFrame
      title="Student desk"
      description="Hand out a prize, credit a student whose phone failed, or reverse a check-in."
    >
      <Box
        component="form"
        role="search"
        onSubmit={submitSearch}
        sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.5 }}
      >
        <TextField
          label="University id or e-mail"
          value={inputText}
          onChange={({ target }) => setInputText(target.value)}
          autoComplete="off"
          sx={{ flex: '0 1 24rem', m: 0 }}
        />
        <Button type="submit" variant="contained">
          Find student
        </Button>
      </Box>
      {!!idOrEmail && (
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <Alert severity="info">
                No student matches “{idOrEmail}”. Enter the whole id or address. The student must have signed
                in to the app once, on any phone or browser.
              </Alert>
            ) : (
              items.flatMap((student) => [
                <StudentPanel key={student.userId} student={student} />,
                <StudentPrizes key={`${student.userId} prizes`} userId={student.userId} />,
              ])
            )
          }
        </QueryView>
      )}
      <CorrectionLog />
    </PageFrame>
  );
}
