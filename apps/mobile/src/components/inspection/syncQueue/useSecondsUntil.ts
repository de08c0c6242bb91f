import { useEffect, useState } from "react";

/** Counts down to deadline (epoch milliseconds). Returns 0 once it has passed, and when it is null. */
export function useSecondsUntil(deadline: number | null): number {
  const [countdown, setCountdown] = useState({ deadline, seconds: 0 });

  useEffect(() => {
    if (deadline === null) return;
    const updateCountdown = () =>
      setCountdown({
        deadline,
        seconds: Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
      });
    updateCountdown();
    const timer = setInterval(updateCountdown, 1000);
    return () => clearInterval(timer);
  }, [deadline]);

  return countdown.deadline === deadline ? countdown.seconds : 0;
}
