import type { AcademicDate } from '@campus/core/features/schedule/contract';
import { describeException, formatDateRange } from '@campus/core/features/schedule/wording';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Banner } from '../../ui';

export function ExceptionBanner({ exception }: { exception: AcademicDate }): ReactNode {
  const { kind, startDate, endDate } = exception;
  const { format } = useCampus();
  const now = useNow();
  const dates =
    startDate === endDate ? format.day(startDate, now, 'long') : formatDateRange(exception, format, 'short');
  return (
    <Banner
      tone={kind === 'closure' ? 'warning' : 'brand'}
      title={dates}
      message={describeException(exception, format)}
    />
  );
}
