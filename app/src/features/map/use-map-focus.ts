import type { Position } from '@campus/core/geo';
import { useState } from 'react';

type Focus = readonly Position[];

/** Returns the most recent of `selectionFocus` and the value passed to the setter. */
export function useMapFocus(selectionFocus: Focus): [Focus, (focus: Focus) => void] {
  const [focus, setFocus] = useState(selectionFocus);
  const [previousSelectionFocus, setPreviousSelectionFocus] = useState(selectionFocus);
  if (selectionFocus !== previousSelectionFocus) {
    setPreviousSelectionFocus(selectionFocus);
    // Clearing the selection must not discard a focus that was set in the same event.
    if (selectionFocus.length > 0 || focus === previousSelectionFocus) setFocus(selectionFocus);
  }
  return [focus, setFocus];
}
