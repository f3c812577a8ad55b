import AddIcon from '@mui/icons-material/Add';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Box, Button } from '@mui/material';
import type { ReactNode } from 'react';
import { ListBase, useListContext } from 'react-admin';
import { Link } from 'react-router-dom';
import { selectionOf } from '../../data/content-provider';
import { download } from '../../data/download';
import { useApiMutation } from '../../data/use-api';
import { PageFrame } from '../../ui/page-frame';
import type { Resource } from '../definition';
import { originFilter, statusFilter } from '../filters';
import { EntryList } from './entry-list';
import { FilterRail } from './filter-rail';

function Actions({ resource }: { resource: Resource }): ReactNode {
  const { endpoints, type, title, singular, uploadKind } = resource;
  const list = useListContext();
  const exporting = useApiMutation(endpoints.export);
  const exportList = (): void =>
    exporting.mutate(selectionOf(list.filterValues, list.sort), { onSuccess: (csv) => download(title, csv) });
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<DownloadIcon />}
        loading={exporting.isPending}
        onClick={exportList}
      >
        Export
      </Button>
      {uploadKind && (
        <Button variant="outlined" startIcon={<UploadIcon />} component={Link} to={`/uploads/${uploadKind}`}>
          Upload
        </Button>
      )}
      <Button variant="contained" startIcon={<AddIcon />} component={Link} to={`/${type.name}/create`}>
        New {singular}
      </Button>
    </>
  );
}

export function ListPage({ resource }: { resource: Resource }): ReactNode {
  const { type, title, description, sort, uploadKind, filters = [] } = resource;
  const initialFilters = Object.fromEntries(
    filters.flatMap(({ name, initial }) => (initial ? [[name, initial]] : [])),
  );
  return (
    <ListBase
      perPage={25}
      sort={sort ?? { field: type.searchFields[0], order: 'ASC' }}
      filterDefaultValues={initialFilters}
      debounce={250}
      queryOptions={{ onError: () => undefined }}
    >
      <PageFrame title={title} description={description} actions={<Actions resource={resource} />}>
        <Box
          sx={{
            display: 'grid',
            gap: 3,
            alignItems: 'start',
            gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: '12rem minmax(0, 1fr)' },
          }}
        >
          <FilterRail filters={[...filters, statusFilter, ...(uploadKind ? [originFilter] : [])]} />
          <EntryList resource={resource} />
        </Box>
      </PageFrame>
    </ListBase>
  );
}
