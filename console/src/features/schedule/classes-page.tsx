import { listTermSummaries, type TermSummary } from '@campus/core/features/schedule/console-contract';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import ClassesIcon from '@mui/icons-material/SchoolOutlined';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'react-router-dom';
import { useApiQuery } from '../../data/use-api';
import { useToday } from '../../data/use-today';
import { EmptyState } from '../../ui/empty-state';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { SectionTable } from './section-table';
import { TermTable } from './term-table';

function Terms({ terms }: { terms: TermSummary[] }): ReactNode {
  const today = useToday();
  const [searchParams] = useSearchParams();
  const currentTerm = terms.find(
    ({ calendarEntry }) =>
      calendarEntry && calendarEntry.startDate <= today && today <= calendarEntry.endDate,
  );
  const selectedTerm = terms.find(({ term }) => term === searchParams.get('term')) ?? currentTerm ?? terms[0];
  if (!selectedTerm) {
    return (
      <Panel>
        <EmptyState icon={ClassesIcon} title="No classes are loaded">
          Upload the classes file and the enrollments file, in either order.
        </EmptyState>
      </Panel>
    );
  }
  return (
    <>
      <TermTable terms={terms} />
      <SectionTable key={selectedTerm.term} summary={selectedTerm} />
    </>
  );
}

export function ClassesPage(): ReactNode {
  const query = useApiQuery(listTermSummaries, {});
  const uploadButtons = ['classes', 'enrollments'].map((kind) => (
    <Button key={kind} variant="outlined" startIcon={<UploadIcon />} component={Link} to={`/uploads/${kind}`}>
      Upload {kind}
    </Button>
  ));
  return (
    <PageFrame
      title="Classes"
      description="What the registrar's files have loaded. To change it, upload a newer file."
      actions={uploadButtons}
    >
      <QueryView query={query}>{({ items }) => <Terms terms={items} />}</QueryView>
    </PageFrame>
  );
}
