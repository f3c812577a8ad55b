import { searchDirectory } from '@campus/core/features/directory/contract';
import type { TestCampus } from '../support/campus';

export async function seedContact(campus: TestCampus) {
  await campus.import(
    'buildings',
    'buildings.csv',
    'Code,Name,Latitude,Longitude\nSCI,Science Center,42.7312,-75.305\n',
  );
  await campus.import(
    'directory',
    'directory.csv',
    'Name,Title,Department,Phone,Email,Office,Affiliation\n' +
      'Anna Müller,Professor,Physics,(607) 555-0100 ext. 214,anna@wrenfield.example,SCI 214,faculty\n',
  );
  const { items } = await campus.guest(searchDirectory, { q: 'Anna Müller' });
  return items[0]!;
}
