import { formatPoints } from '@campus/core/features/check-in/rules';
import { prizeContent, seasonContent } from '@campus/core/features/rewards/content';
import SeasonIcon from '@mui/icons-material/DateRangeOutlined';
import PrizeIcon from '@mui/icons-material/RedeemOutlined';
import { contentResource } from '../../content/content-resource';
import type { Feature } from '../../shell/feature';
import { PrizeForm, SeasonForm } from './forms';

const seasons = contentResource({
  type: seasonContent,
  title: 'Reward seasons',
  singular: 'season',
  icon: SeasonIcon,
  description: "Only the points earned within a season's dates count toward its prizes.",
  row: ({ name, firstDay, lastDay }, { format }) => ({
    title: name,
    details: [`${format.date(firstDay, 'withYear')} – ${format.date(lastDay, 'withYear')}`],
  }),
  sort: { field: 'lastDay', order: 'DESC' },
  Form: SeasonForm,
});

const prizes = contentResource({
  type: prizeContent,
  title: 'Prizes',
  singular: 'prize',
  icon: PrizeIcon,
  description: 'A student who reaches a level in a season can collect its prize once, at the student desk.',
  row: ({ name, points }) => ({ title: name, details: [formatPoints(points)] }),
  sort: { field: 'points', order: 'ASC' },
  Form: PrizeForm,
});

export const rewards: Feature = { pages: [seasons, prizes] };
