import type { Entry, Publishing } from '@campus/core/content/entry';
import { type Action, editingEndpoints, type Selection } from '@campus/core/features/editing/contract';
import { resourceContent, type ResourceFields } from '@campus/core/features/resources/content';
import { getResources } from '@campus/core/features/resources/contract';
import type { TestCampus } from '../../support/campus';
import type { Account } from '../../support/sign-in';

export const linkEndpoints = editingEndpoints(resourceContent);

const defaultFields = {
  title: 'Library',
  group: 'Study',
  url: 'https://example.edu',
  description: null,
  audiences: [],
};

/** An editing client for resource links, the simplest content type. */
export async function createLinkEditor(campus: TestCampus, account: Account = 'editor') {
  const call = await campus.signIn(account);
  const list = async (selection: Selection = {}) => (await call(linkEndpoints.list, selection)).items;
  return {
    call,
    list,
    listTitles: async (selection?: Selection) => (await list(selection)).map(({ fields }) => fields.title),
    create: (fields: Partial<ResourceFields> = {}, publishing: Partial<Publishing> = {}) =>
      call(linkEndpoints.create, { draft: false, ...publishing, fields: { ...defaultFields, ...fields } }),
    save: (entry: Entry, fields: Partial<ResourceFields>) =>
      call(linkEndpoints.save, { ...entry, fields: { ...entry.fields, ...fields } }),
    runAction: (action: Action, entries: Entry[]) =>
      call(linkEndpoints.act, { action, ids: entries.map(({ id }) => id) }),
  };
}

export async function listPublicLinks(campus: TestCampus) {
  return (await campus.guest(getResources, {})).items;
}

export async function listPublicTitles(campus: TestCampus) {
  return (await listPublicLinks(campus)).map(({ title }) => title).sort();
}
