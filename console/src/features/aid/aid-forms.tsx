import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { InputRow } from '../../inputs/input-row';
import { MoneyInput } from '../../inputs/money-input';

export function AidFiguresForm(): ReactNode {
  return (
    <>
      <TextInput source="aidYear" label="Aid year" helperText="Such as 2027–28." />
      <InputRow>
        <TextInput source="residency" label="Residency" helperText="Such as In-state." />
        <TextInput source="housing" label="Housing" helperText="Such as On campus." />
        <MoneyInput source="incomeFromCents" label="Income from" />
        <MoneyInput source="incomeToCents" label="Income to" helperText="Leave it empty for the top band." />
        <MoneyInput source="tuitionCents" label="Tuition and fees" />
        <MoneyInput source="housingCents" label="Housing and food" />
        <MoneyInput source="booksCents" label="Books and supplies" />
        <MoneyInput source="otherCents" label="Other costs" />
        <MoneyInput
          source="grantCents"
          label="Grant aid"
          helperText="Grants and scholarships, without loans."
        />
      </InputRow>
    </>
  );
}

export function AidYearForm(): ReactNode {
  return (
    <>
      <TextInput source="year" label="Aid year" helperText="Such as 2027–28." />
      <TextInput
        source="disclaimer"
        label="Disclaimer"
        multiline
        minRows={4}
        helperText="Shown under every estimate."
      />
      <TextInput source="url" label="Aid office website" type="url" />
    </>
  );
}
