interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock whose timers fire only in `advance`. */
export function createManualClock(
  startTime = Date.parse("2027-01-11T09:00:00Z"),
) {
  const timers = new Set<Timer>();
  let elapsedMs = 0;

  const clock = {
    /** Shifts the reported time without affecting timers, as changing a phone's date does. */
    skewMs: 0,

    getTime: () => startTime + elapsedMs + clock.skewMs,

    hasTimers: () => timers.size > 0,

    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueAtMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    advance(durationMs: number) {
      elapsedMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= elapsedMs && timers.delete(timer))
          timer.callback();
      }
    },
  };
  return clock;
}
