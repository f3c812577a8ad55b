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

/** The rows that fit an answer. If none does, as when it is missing, they all stay. */
function narrowed(table: readonly AidFigures[], fits: (row: AidFigures) => boolean): AidFigures[] {
  return table.some(fits) ? table.filter(fits) : [...table];
}

/** What the table offers for each question, given the answers to the earlier ones. */
export function choicesFor(table: readonly AidFigures[], answers: Answers): Choices {
  const ofResidency = narrowed(table, ({ residency }) => residency === answers.residency);
  const ofHousing = narrowed(ofResidency, ({ housing }) => housing === answers.housing);
  const cheapestFirst = [...table].sort((a, b) => a.tuitionCents - b.tuitionCents);
  ofResidency.sort((a, b) => b.housingCents - a.housingCents);
  ofHousing.sort((a, b) => a.incomeFromCents - b.incomeFromCents);
  return {
    residencies: [...new Set(cheapestFirst.map(({ residency }) => residency))],
    housings: [...new Set(ofResidency.map(({ housing }) => housing))],
    incomeBands: [...new Map(ofHousing.map((row) => [row.incomeFromCents, row])).values()],
  };
}

export const costOf = ({ tuitionCents, housingCents, booksCents, otherCents }: AidFigures): number =>
  tuitionCents + housingCents + booksCents + otherCents;

/** Looks the answers up. There is no formula: the net price is the row's costs less its grant. */
export function estimateFor(table: readonly AidFigures[], answers: Answers): Estimate | undefined {
  const figures = table.find(
    ({ residency, housing, incomeFromCents }) =>
      residency === answers.residency &&
      housing === answers.housing &&
      incomeFromCents === answers.incomeFromCents,
  );
  if (!figures) return undefined;
  const costCents = costOf(figures);
  const grantCents = Math.min(figures.grantCents, costCents);
  return { figures, costCents, grantCents, netCents: costCents - grantCents };
}

/** An estimate is not exact to the cent, so a whole amount is written without its decimals. */
export const wholeMoney = (cents: number, format: CampusFormat): string =>
  format.money(cents).replace(/[.,]00(?!\d)/, '');

export function bandLabel({ incomeFromCents, incomeToCents }: IncomeBand, format: CampusFormat): string {
  const from = wholeMoney(incomeFromCents, format);
  if (incomeToCents === null) return incomeFromCents === 0 ? 'Any income' : `${from} or more`;
  const to = wholeMoney(incomeToCents, format);
  return incomeFromCents === 0 ? `Up to ${to}` : `${from} – ${to}`;
}
