import { listBuildings } from '@campus/core/features/buildings/contract';
import { searchText } from '@campus/core/search-text';
import { type ReactNode, useMemo } from 'react';
import { AutocompleteInput } from 'react-admin';
import { useApiQuery } from '../../data/use-api';
import type { InputProps } from '../../inputs/input-props';

const MAX_SUGGESTIONS = 50;

interface BuildingChoice {
  id: string;
  name: string;
  searchTerms: string;
}

/** Selects a published building by name, code or alias. The value is its id, or null. */
export function BuildingInput(input: InputProps): ReactNode {
  const { data, isPending } = useApiQuery(listBuildings, {});
  const choices = useMemo(
    () =>
      (data?.items ?? []).map(({ id, name, code, aliases }): BuildingChoice => ({
        id,
        name: code ? `${name} (${code})` : name,
        searchTerms: searchText([name, code, ...aliases].join(' ')),
      })),
    [data],
  );
  return (
    <AutocompleteInput
      {...input}
      choices={choices}
      isPending={isPending}
      translateChoice={false}
      matchSuggestion={(query: string, choice: BuildingChoice) =>
        choice.searchTerms.includes(searchText(query))
      }
      suggestionLimit={MAX_SUGGESTIONS}
      noOptionsText="No building matches that"
    />
  );
}
