import { EventEmitter } from 'node:events';
import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { loadPreferences, preference } from '../../app/src/data/preferences';
import type { DeviceStorage } from '../../app/src/device/device';
import { createMemoryStore } from '../phone/support/memory-store';

const reminderIds = preference('reminder-ids', z.array(z.string()), []);

test("a browser tab reads another tab's change, so that its next write keeps it", async () => {
  const channel = new EventEmitter();
  const storage: DeviceStorage = {
    shared: createMemoryStore(),
    personal: createMemoryStore(),
    secrets: createMemoryStore(),
    otherTabs: {
      send: (change) => channel.emit('change', change),
      subscribe: (listener) => channel.on('change', listener),
    },
  };
  const firstTab = await loadPreferences(storage);
  const secondTab = await loadPreferences(storage);

  await firstTab.set(reminderIds, ['blue-line']);
  expect(secondTab.get(reminderIds)).toEqual(['blue-line']);
});
