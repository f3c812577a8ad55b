import { aidFiguresContent, aidYearContent } from '@campus/core/features/aid/content';
import { formatIncomeBand, formatWholeMoney } from '@campus/core/features/aid/estimate';
import FiguresIcon from '@mui/icons-material/CalculateOutlined';
import YearIcon from '@mui/icons-material/GavelOutlined';
import { contentResource } from '../../content/content-resource';
import type { Feature } from '../../shell/feature';
import { AidFiguresForm, AidYearForm } from './aid-forms';

export const aid: Feature = {
  pages: [
    contentResource({
      type: aidFiguresContent,
      title: 'Aid figures',
      singular: 'row',
      icon: FiguresIcon,
      description:
        'One row for each residency, housing choice and income band. The estimator shows the costs of that row, less its grant.',
      row: (figures, { format }) => ({
        title: [figures.residency, figures.housing, formatIncomeBand(figures, format)].join(' · '),
        details: [
          figures.aidYear,
          `Tuition ${formatWholeMoney(figures.tuitionCents, format)}`,
          `Grant aid ${formatWholeMoney(figures.grantCents, format)}`,
        ],
      }),
      sort: { field: 'incomeFromCents', order: 'ASC' },
      defaults: () => ({ booksCents: 0, otherCents: 0 }),
      uploadKind: 'aid',
      Form: AidFiguresForm,
    }),
    contentResource({
      type: aidYearContent,
      title: 'Aid years',
      singular: 'aid year',
      icon: YearIcon,
      description:
        "The estimator uses the latest published year that has figures, so you can load next year's ahead of time.",
      row: ({ year, disclaimer }) => ({ title: year, details: [disclaimer] }),
      sort: { field: 'year', order: 'DESC' },
      Form: AidYearForm,
    }),
  ],
};
