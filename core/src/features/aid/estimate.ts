import type { CampusFormat } from '../../campus-format';
import type { AidFigures } from './contract';

export type Answers = Partial<Pick<AidFigures, 'residency' | 'housing' | 'incomeFromCents'>>;
export type IncomeBand = Pick<AidFigures, 'incomeFromCents' | 'incomeToCents'>;

export interface Choices {
  residencies: string[];
  housings: string[];
  incomeBands: IncomeBand[];
}

export interface Estimate {
  figures: AidFigures;
  costCents: number;
  grantCents: number;
  netCents: number;
}

/** The rows that match `predicate`, or all rows if none does, as for a missing answer. */
function narrowRows(table: readonly AidFigures[], predicate: (row: AidFigures) => boolean): AidFigures[] {
  return table.some(predicate) ? table.filter(predicate) : [...table];
}

/** What the table offers for each question, given the answers to the earlier ones. */
export function getChoices(table: readonly AidFigures[], answers: Answers): Choices {
  const ofResidency = narrowRows(table, ({ residency }) => residency === answers.residency);
  const ofHousing = narrowRows(ofResidency, ({ housing }) => housing === answers.housing);
  const cheapestFirst = [...table].sort((a, b) => a.tuitionCents - b.tuitionCents);
  ofResidency.sort((a, b) => b.housingCents - a.housingCents);
  ofHousing.sort((a, b) => a.incomeFromCents - b.incomeFromCents);
  return {
    residencies: [...new Set(cheapestFirst.map(({ residency }) => residency))],
    housings: [...new Set(ofResidency.map(({ housing }) => housing))],
    incomeBands: [...new Map(ofHousing.map((row) => [row.incomeFromCents, row])).values()],
  };
}

const getTotalCost = ({ tuitionCents, housingCents, booksCents, otherCents }: AidFigures): number =>
  tuitionCents + housingCents + booksCents + otherCents;

/** Looks the answers up. There is no formula: the net price is the row's costs less its grant. */
export function findEstimate(table: readonly AidFigures[], answers: Answers): Estimate | undefined {
  const figures = table.find(
    ({ residency, housing, incomeFromCents }) =>
      residency === answers.residency &&
      housing === answers.housing &&
      incomeFromCents === answers.incomeFromCents,
  );
  if (!figures) return undefined;
  const costCents = getTotalCost(figures);
  const grantCents = Math.min(figures.grantCents, costCents);
  return { figures, costCents, grantCents, netCents: costCents - grantCents };
}

/** An estimate is not exact to the cent, so a whole amount is written without its decimals. */
export const formatWholeMoney = (cents: number, format: CampusFormat): string =>
  format.money(cents).replace(/[.,]00(?!\d)/, '');

export function formatIncomeBand(
  { incomeFromCents, incomeToCents }: IncomeBand,
  format: CampusFormat,
): string {
  const from = formatWholeMoney(incomeFromCents, format);
  if (incomeToCents === null) return incomeFromCents === 0 ? 'Any income' : `${from} or more`;
  const to = formatWholeMoney(incomeToCents, format);
  return incomeFromCents === 0 ? `Up to ${to}` : `${from} – ${to}`;
}
