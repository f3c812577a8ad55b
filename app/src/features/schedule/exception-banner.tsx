import type { AcademicDate } from '@campus/core/features/schedule/contract';
import { describeException } from '@campus/core/features/schedule/wording';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Banner } from '../../ui';

export function ExceptionBanner({ exception }: { exception: AcademicDate }): ReactNode {
  const { kind, startDate, endDate } = exception;
  const { format } = useCampus();
  const now = useNow();
  const dates =
    startDate === endDate
      ? format.day(startDate, now, 'long')
      : `${format.date(startDate)} to ${format.date(endDate)}`;
  return (
    <Banner
      tone={kind === 'closure' ? 'warning' : 'brand'}
      title={dates}
      message={describeException(exception, format)}
    />
  );
}
