import { changedFields, pickFields } from '@campus/core/content/changed-fields';
import type { Entry, Values } from '@campus/core/content/entry';
import { fillBlanks } from '@campus/core/content/fill-blanks';
import { Box, Stack } from '@mui/material';
import { type ReactNode, useEffect, useState } from 'react';
import { Form } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { type Campus, useCampus } from '../../data/use-campus';
import { keepUnsavedWork, readUnsavedWork, workKey } from '../../session/unsaved-work';
import { Panel } from '../../ui/panel';
import type { Resource } from '../definition';
import { FaultSummary } from './fault-summary';
import { OverridesPanel } from './overrides-panel';
import { PublishingPanel } from './publishing-panel';
import { schemaResolver } from './schema-resolver';
import { UnsavedNotice } from './unsaved-notice';
import { useSave } from './use-save';

function savedValues({ type, defaults }: Resource, entry: Entry | undefined, campus: Campus): Values {
  const fields = fillBlanks(type.fields, entry?.fields ?? defaults?.(Date.now(), campus) ?? {}) as Values;
  const { publishAt, expireAt } = entry ?? {};
  // To react-admin's inputs, empty is null.
  return Object.fromEntries(
    Object.entries({ ...fields, publishAt, expireAt }).map(([name, value]) => [
      name,
      value === '' ? null : (value ?? null),
    ]),
  );
}

function OnEdit({ call }: { call: (values: Values) => void }): null {
  const { watch } = useFormContext();
  useEffect(() => watch((values, { name }) => name && call(values)).unsubscribe, [watch, call]);
  return null;
}

/** Every keystroke is kept in the browser until it is saved, so a reload, a sign-in or a conflict loses nothing. */
export function EntryForm({ resource, entry }: { resource: Resource; entry?: Entry }): ReactNode {
  const { type, Form: Inputs, Aside } = resource;
  const campus = useCampus();
  const save = useSave(resource, entry);
  const key = workKey(type.name, entry?.id);
  const [base] = useState(() => savedValues(resource, entry, campus));
  const [found, setFound] = useState(() => readUnsavedWork(key));
  const [opening, setOpening] = useState({ count: 0, values: { ...base, ...found?.changes } });

  const keep = (values: Values): void =>
    keepUnsavedWork(key, {
      version: entry?.version ?? 0,
      base,
      changes: pickFields(values, changedFields(base, values)),
    });
  function reopenWith(values: Values): void {
    keep(values);
    setFound(undefined);
    setOpening(({ count }) => ({ count: count + 1, values }));
  }

  return (
    <Form
      key={opening.count}
      record={opening.values}
      resolver={schemaResolver(type.fields)}
      onSubmit={save}
      noValidate
      disableInvalidFormNotification
    >
      <OnEdit call={keep} />
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 3, alignItems: 'flex-start' }}>
        <Stack spacing={2} sx={{ flex: '999 1 26rem', minWidth: 0 }}>
          {found && (
            <UnsavedNotice work={found} entry={entry} saved={base} onDiscard={() => reopenWith(base)} />
          )}
          <FaultSummary />
          <Panel>
            <Inputs />
          </Panel>
        </Stack>
        <Stack spacing={2} sx={{ flex: '1 1 19rem', minWidth: 0, position: 'sticky', top: 24 }}>
          <PublishingPanel entry={entry} />
          {entry?.imported && <OverridesPanel imported={entry.imported} onChange={reopenWith} />}
          {entry && Aside && <Aside record={{ ...entry.fields, id: entry.id }} />}
        </Stack>
      </Box>
    </Form>
  );
}
