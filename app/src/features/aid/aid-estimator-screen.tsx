import { type AidTable, getAidTable } from '@campus/core/features/aid/contract';
import { type Answers, findEstimate, formatIncomeBand, getChoices } from '@campus/core/features/aid/estimate';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactNode, useState } from 'react';
import { useCampus, useDevice, usePublic } from '../../data';
import { Loaded } from '../../shell';
import { Button, Chips, EmptyState, Screen, Stack, Text } from '../../ui';
import type { ChoiceProps } from '../../ui/choice';
import { CostBreakdown } from './cost-breakdown';
import { EstimateSummary } from './estimate-summary';

function Question<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Stack gap="xs">
      <Text kind="strong" heading={2}>
        {props.label}
      </Text>
      <Chips {...props} wrap />
    </Stack>
  );
}

function Estimator({ table: { figures, disclaimer, url } }: { table: AidTable }): ReactNode {
  const { format } = useCampus();
  const { links } = useDevice();
  // Component state only: the answers must not reach the URL, the device's store or the server.
  const [answers, setAnswers] = useState<Answers>({});
  const { residencies, housings, incomeBands } = getChoices(figures, answers);
  const estimate = findEstimate(figures, answers);
  return (
    <Stack gap="lg">
      <Question
        label="Residency"
        options={residencies.map((value) => ({ value, label: value }))}
        value={answers.residency}
        onChange={(residency) => setAnswers({ ...answers, residency })}
      />
      <Question
        label="Where will you live?"
        options={housings.map((value) => ({ value, label: value }))}
        value={answers.housing}
        onChange={(housing) => setAnswers({ ...answers, housing })}
      />
      <Question
        label="Yearly household income"
        options={incomeBands.map((band) => ({
          value: band.incomeFromCents,
          label: formatIncomeBand(band, format),
        }))}
        value={answers.incomeFromCents}
        onChange={(incomeFromCents) => setAnswers({ ...answers, incomeFromCents })}
      />
      <EstimateSummary estimate={estimate} />
      {estimate && <CostBreakdown estimate={estimate} />}
      <Text kind="detail" tone="muted">
        {disclaimer}
      </Text>
      {!!url && (
        <Button
          kind="secondary"
          label="Visit the aid office"
          icon={ArrowUpRight}
          onPress={() => links.openPage(url)}
        />
      )}
    </Stack>
  );
}

export function AidEstimatorScreen(): ReactNode {
  const query = usePublic(getAidTable, {});
  const year = query.data?.table?.year;
  return (
    <Screen refreshable subtitle={year && `For ${year}. Your answers stay on this device.`}>
      <Loaded query={query}>
        {({ table }) =>
          table ? (
            <Estimator table={table} />
          ) : (
            <EmptyState icon={Calculator} message="The aid office hasn't published its figures yet" />
          )
        }
      </Loaded>
    </Screen>
  );
}
