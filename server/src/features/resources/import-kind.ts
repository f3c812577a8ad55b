import { type ResourceFields, resourceContent } from '@campus/core/features/resources/content';
import { searchText } from '@campus/core/search-text';
import { contentImport } from '../../imports/content-import';
import { list, oneOf, text } from '../../imports/table/cells';
import { optional, required } from '../../imports/table/columns';
import { readTable } from '../../imports/table/read-table';

const audience = oneOf({
  student: ['students'],
  staff: ['faculty', 'faculty/staff', 'faculty and staff', 'employee', 'employees'],
  guest: ['guests', 'visitor', 'visitors'],
  alumni: ['alum', 'alums'],
  everyone: ['all', 'public'],
});

function audienceList(cell: string): ResourceFields['audiences'] {
  const named = [...new Set(list(cell.replaceAll(',', ';')).map((item) => audience(item)))];
  return named.every((name) => name !== 'everyone') ? named : [];
}

const columns = {
  group: required(['Group', 'Category', 'Section'], text, 'Academics'),
  title: required(['Title', 'Name', 'Resource', 'Label'], text, 'Writing Center'),
  url: required(['URL', 'Link', 'Address', 'Website', 'Web address'], text, 'https://example.edu/writing'),
  description: optional(['Description', 'Summary', 'Details'], text, 'Feedback on any draft'),
  audiences: optional(['Audiences', 'Audience', 'Personas', 'For'], audienceList, 'student; staff'),
};

export const resourceKey = ({ group, title }: Pick<ResourceFields, 'group' | 'title'>): string =>
  `${searchText(group)}: ${searchText(title)}`;

export const resourcesImport = contentImport({
  name: 'resources',
  area: 'resources',
  formats: 'CSV or Excel (.xlsx)',
  type: resourceContent,
  columns,
  async *read(reading) {
    const rows = readTable(reading, {
      columns,
      keyOf: ({ group, title }) => group && title && resourceKey({ group, title }),
    });
    for await (const { line, row } of rows)
      yield { key: resourceKey(row), line, fields: { ...row, audiences: row.audiences ?? [] } };
  },
});
