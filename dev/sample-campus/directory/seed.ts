import { searchText } from '@campus/core/search-text';
import type { Context } from '@campus/server/context';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import { importSample } from '../import-sample';
import { departments } from './departments';

const header = ['Kind', 'Name', 'Title', 'Department', 'Phone', 'Email', 'Building', 'Room', 'Affiliation'];
const address = (mailbox: string): string => `${searchText(mailbox).replaceAll(' ', '.')}@wrenfield.example`;

export async function seedDirectory(context: Context): Promise<void> {
  const rows = departments.flatMap(([department, mailbox, building, people], number) => {
    const phone = `(607) 555-01${40 + number}`;
    return [
      ['department', department, '', '', phone, address(mailbox), building, 100 + number, ''],
      ...people.map((person, index) => {
        const [name = '', title] = person.split(': ');
        const room = 200 + number * 3 + index;
        return [
          'person',
          name,
          title,
          department,
          `${phone} ext. ${room}`,
          address(name),
          building,
          room,
          'employee',
        ];
      }),
    ];
  });
  await importSample(context, 'directory', 'directory.csv', writeCsv([header, ...rows]));
}
