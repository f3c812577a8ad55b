import { dateAt } from '@campus/core/campus-time';
import { type Attendance, exportAttendees } from '@campus/core/features/check-in/desk-contract';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { IconButton } from '@mui/material';
import type { ReactNode } from 'react';
import { download } from '../../data/download';
import { useApiMutation } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { PlainTable } from '../../ui/plain-table';

export function AttendanceTable({ games }: { games: Attendance[] }): ReactNode {
  const { zone, when, config } = useCampus();
  const attendeeExport = useApiMutation(exportAttendees);

  function downloadAttendees({ id, startsAt }: Attendance): void {
    const fileName = `attendees-${dateAt(zone, Date.parse(startsAt))}.csv`;
    attendeeExport.mutate({ gameId: id }, { onSuccess: (csv) => download(fileName, csv) });
  }

  return (
    <PlainTable
      label="Attendance by game"
      headings={['Game', 'When', 'Venue', 'Check-ins', 'Names']}
      rows={games.map((game) => [
        game.title,
        when(game.startsAt),
        game.locationName,
        game.checkIns.toLocaleString(config.campus.locale),
        <IconButton
          key="export"
          size="small"
          aria-label={`Export who came to ${game.title}`}
          onClick={() => downloadAttendees(game)}
        >
          <DownloadIcon fontSize="small" />
        </IconButton>,
      ])}
    />
  );
}
