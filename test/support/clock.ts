/** A clock that moves only when a test moves it. */
export function controlledClock(start: string | number) {
  let now = new Date(start).getTime();
  let timeouts: { at: number; controller: AbortController }[] = [];

  function set(time: string | number) {
    now = new Date(time).getTime();
    const due = timeouts.filter(({ at }) => at <= now);
    timeouts = timeouts.filter(({ at }) => at > now);
    for (const { controller } of due) controller.abort(new DOMException('Timed out', 'TimeoutError'));
  }

  return {
    now: () => now,
    timeout(milliseconds: number) {
      const controller = new AbortController();
      timeouts.push({ at: now + milliseconds, controller });
      return controller.signal;
    },
    set,
    advance: (milliseconds: number) => set(now + milliseconds),
  };
}
