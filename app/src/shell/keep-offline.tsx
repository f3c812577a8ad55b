import type { Endpoint } from '@campus/core/api/endpoint';
import { DAY } from '@campus/core/campus-time';
import { useIsFetching } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import * as z from 'zod/mini';
import { preference, type Runtime, useRuntime, useVerdict } from '../data';
import { useCached } from '../data/use-query';
import { useIsFirstLaunch } from '../session';
import { useFeatures } from './host';

const QUIET_MS = 300;
const SWEEP_EVERY = 30 * DAY;

const sweptAt = preference('public-cache-swept-at', z.number(), 0);

function sweepNowAndThen({ device, preferences, publicCache }: Runtime): void {
  if (device.now() - preferences.get(sweptAt) < SWEEP_EVERY) return;
  void preferences.set(sweptAt, device.now());
  void publicCache.sweep();
}

function Keep({ endpoint }: { endpoint: Endpoint }): ReactNode {
  useCached(endpoint, {});
  return null;
}

function AwaitQuiet({ onQuiet }: { onQuiet: (quiet: true) => void }): ReactNode {
  const picking = useIsFirstLaunch();
  const busy = useIsFetching() > 0 || picking;
  useEffect(() => {
    if (busy) return;
    const timer = setTimeout(() => onQuiet(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, [busy, onQuiet]);
  return null;
}

/** Once the first screen has what it needs, fetches what the others would need with no network. */
export function KeepOffline(): ReactNode {
  const runtime = useRuntime();
  const verdict = useVerdict();
  const endpoints = new Set(useFeatures().flatMap(({ offline = [] }) => offline));
  const [quiet, setQuiet] = useState(false);
  useEffect(() => {
    if (quiet) sweepNowAndThen(runtime);
  }, [quiet, runtime]);

  if (!quiet) return <AwaitQuiet onQuiet={setQuiet} />;
  return [...endpoints].map(
    (endpoint) => verdict(endpoint) === 'open' && <Keep key={endpoint.path} endpoint={endpoint} />,
  );
}
