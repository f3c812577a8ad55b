import { position as positionSchema } from '@campus/core/api/schemas';
import type { Position } from '@campus/core/geo';
import { Box, Skeleton } from '@mui/material';
import { lazy, type ReactNode, Suspense, useMemo } from 'react';
import { NumberInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { InputGroup } from '../../inputs/input-group';
import { InputRow } from '../../inputs/input-row';

const MAP_HEIGHT = 340;
const COORDINATE_DECIMALS = 6;

// MapLibre is large, so it loads with the first form that shows a map.
const PositionMap = lazy(async () => ({ default: (await import('./position-map')).PositionMap }));

interface PositionInputProps {
  /** Adds an input for a radius in metres, which the map draws as a circle. */
  radius?: { source: string; label: string; helperText?: string };
}

export function PositionInput({ radius }: PositionInputProps): ReactNode {
  const { setValue, formState } = useFormContext();
  const sources = radius ? ['lat', 'lng', radius.source] : ['lat', 'lng'];
  const [lat, lng, radiusMetres] = useWatch({ name: sources }) as unknown[];
  const position = useMemo(() => positionSchema.safeParse({ lat, lng }).data, [lat, lng]);
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function setPosition(next: Position): void {
    setValue('lat', Number(next.lat.toFixed(COORDINATE_DECIMALS)), options);
    setValue('lng', Number(next.lng.toFixed(COORDINATE_DECIMALS)), options);
  }

  return (
    <InputGroup label="Position" hint="Click the map or drag the pin, or type the coordinates.">
      <Box sx={{ my: 1.5 }}>
        <Suspense fallback={<Skeleton variant="rounded" height={MAP_HEIGHT} />}>
          <PositionMap
            height={MAP_HEIGHT}
            position={position}
            radiusMetres={typeof radiusMetres === 'number' ? radiusMetres : 0}
            onChange={setPosition}
          />
        </Suspense>
      </Box>
      <InputRow>
        <NumberInput source="lat" label="Latitude" />
        <NumberInput source="lng" label="Longitude" />
        {radius && <NumberInput {...radius} min={0} step={10} />}
      </InputRow>
    </InputGroup>
  );
}
