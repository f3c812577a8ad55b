import { type CampusFormat, campusFormat } from '@campus/core/campus-format';
import { dateAt, type Zone } from '@campus/core/campus-time';
import { type Config, getConfig } from '@campus/core/features/config/contract';
import { useMemo } from 'react';
import { useLoaded } from './use-api';

export interface Campus {
  config: Config;
  zone: Zone;
  format: CampusFormat;
  /** An ISO instant as a day and a time on campus. */
  when: (instant: string) => string;
}

function campusOf(config: Config): Campus {
  const { zone, campus } = config;
  const format = campusFormat(zone, campus.locale, campus.currency);
  function when(isoInstant: string): string {
    const instant = Date.parse(isoInstant);
    return `${format.day(dateAt(zone, instant), Date.now(), 'withYear')}, ${format.time(instant)}`;
  }
  return { config, zone, format, when };
}

export function useCampus(): Campus {
  const config = useLoaded(getConfig);
  return useMemo(() => campusOf(config), [config]);
}
