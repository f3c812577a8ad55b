import type { IsoDate } from '@campus/core/campus-time';

export interface SampleTerm {
  code: string;
  name: string;
  startDate: IsoDate;
  endDate: IsoDate;
}

/** The sample terms leave no gap, so that there are classes in every week of the year. */
export function sampleTermOn(date: IsoDate): SampleTerm {
  const year = date.slice(0, 4);
  const term = (suffix: string, season: string, first: string, last: string): SampleTerm => ({
    code: year + suffix,
    name: `${season} ${year}`,
    startDate: `${year}-${first}`,
    endDate: `${year}-${last}`,
  });
  if (date < `${year}-05-16`) return term('10', 'Spring', '01-01', '05-15');
  if (date < `${year}-08-21`) return term('50', 'Summer', '05-16', '08-20');
  return term('90', 'Fall', '08-21', '12-31');
}
