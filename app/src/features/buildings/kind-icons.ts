import type { Building, BuildingKind } from '@campus/core/features/buildings/contract';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Landmark from 'lucide-react-native/icons/landmark';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconShape } from '../../ui';

export const kindIcons: Record<BuildingKind, IconShape> = {
  dining: Utensils,
  library: BookOpen,
  study: LampDesk,
  parking: SquareParking,
  health: HeartPulse,
  athletics: Dumbbell,
  housing: BedDouble,
};

export const getBuildingIcon = ({ kinds: [kind] }: Building): IconShape =>
  kind ? kindIcons[kind] : Landmark;
