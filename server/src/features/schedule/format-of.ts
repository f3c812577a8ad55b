import { type CampusFormat, campusFormat } from '@campus/core/campus-format';
import type { Campus } from '../../campus-folder';

export const formatOf = ({ zone, profile }: Campus): CampusFormat =>
  campusFormat(zone, profile.locale, profile.currency);
