import { position as positionSchema } from '@campus/core/api/schemas';
import type { Position } from '@campus/core/geo';
import { Box, Skeleton, Typography } from '@mui/material';
import { lazy, type ReactNode, Suspense, useMemo } from 'react';
import { NumberInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { InputRow } from '../../inputs/input-row';

const MAP_HEIGHT = 340;
const COORDINATE_DECIMALS = 6;

// MapLibre is large, so it loads with the first form that shows a map.
const PositionMap = lazy(async () => ({ default: (await import('./position-map')).PositionMap }));

interface PositionInputProps {
  label?: string;
  latSource?: string;
  lngSource?: string;
  /** Adds an input for a radius in metres, which the map draws as a circle. */
  radius?: { source: string; label: string; helperText?: string };
}

export function PositionInput({
  label = 'Position',
  latSource = 'lat',
  lngSource = 'lng',
  radius,
}: PositionInputProps): ReactNode {
  const { setValue, formState } = useFormContext();
  const sources = radius ? [latSource, lngSource, radius.source] : [latSource, lngSource];
  const [lat, lng, radiusMetres] = useWatch({ name: sources }) as unknown[];
  const position = useMemo(() => positionSchema.safeParse({ lat, lng }).data, [lat, lng]);
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function setPosition(next: Position): void {
    setValue(latSource, Number(next.lat.toFixed(COORDINATE_DECIMALS)), options);
    setValue(lngSource, Number(next.lng.toFixed(COORDINATE_DECIMALS)), options);
  }

  return (
    <Box role="group" aria-label={label} sx={{ mt: 1 }}>
      <Typography variant="overline" component="div">
        {label}
      </Typography>
      <Typography variant="body2" sx={{ color: 'text.secondary' }}>
        Click the map or drag the pin, or type the coordinates.
      </Typography>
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
        <NumberInput source={latSource} label="Latitude" />
        <NumberInput source={lngSource} label="Longitude" />
        {radius && <NumberInput {...radius} min={0} step={10} />}
      </InputRow>
    </Box>
  );
}
