import { dateAt } from '@campus/core/campus-time';
import { gameContent, usualVenue, venueContent } from '@campus/core/features/athletics/content';
import { formatStartTime } from '@campus/core/features/athletics/wording';
import { formatPoints } from '@campus/core/features/check-in/rules';
import GameIcon from '@mui/icons-material/SportsBasketballOutlined';
import VenueIcon from '@mui/icons-material/StadiumOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter, timeFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { CheckInStatus } from './check-in-status';
import { GameForm, siteLabels } from './game-form';
import { VenueForm } from './venue-form';

const games = contentResource({
  type: gameContent,
  title: 'Games',
  singular: 'game',
  icon: GameIcon,
  description: 'A game offers check-in once it has a start time and one of your venues.',
  row: (game, { zone, format }) => ({
    title: game.title,
    details: [
      format.date(dateAt(zone, Date.parse(game.startsAt)), 'withYear'),
      formatStartTime(game, format),
      game.locationName,
      game.result,
    ],
    badge: game.cancelled && { label: 'Cancelled', tone: 'error' },
  }),
  sort: { field: 'startsAt', order: 'ASC' },
  filters: [timeFilter('endsAt'), choiceFilter('Site', 'site', siteLabels)],
  defaults: () => ({ site: 'home' as const }),
  uploadKind: 'athletics',
  Form: GameForm,
  Aside: CheckInStatus,
});

const venues = contentResource({
  type: venueContent,
  title: 'Venues',
  singular: 'venue',
  icon: VenueIcon,
  description: "Students can check in from inside a venue's circle.",
  row: ({ name, radiusM, points, aliases }) => ({
    title: name,
    details: [`${radiusM} m radius`, formatPoints(points), aliases.join(', ')],
  }),
  sort: { field: 'name', order: 'ASC' },
  defaults: () => usualVenue,
  uploadKind: 'venues',
  Form: VenueForm,
});

export const athletics: Feature = { pages: [games, venues] };
