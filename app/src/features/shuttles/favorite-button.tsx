import type { ShuttleStop } from '@campus/core/features/shuttles/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { IconButton, toast } from '../../ui';
import { useFavoriteStopIds } from './favorite-stops';

export function FavoriteButton({ stop }: { stop: ShuttleStop }): ReactNode {
  const [stopIds, setStopIds] = useFavoriteStopIds();
  const isFavorite = stopIds.includes(stop.id);

  function toggleFavorite(): void {
    setStopIds(isFavorite ? stopIds.filter((id) => id !== stop.id) : [...stopIds, stop.id]);
    toast.success(isFavorite ? 'Removed from My stops' : 'Added to My stops, and to Home');
  }

  return (
    <IconButton
      label={isFavorite ? `Remove ${stop.name} from My stops` : `Add ${stop.name} to My stops`}
      icon={Star}
      tone={isFavorite ? 'brand' : 'muted'}
      filled={isFavorite}
      onPress={toggleFavorite}
    />
  );
}
