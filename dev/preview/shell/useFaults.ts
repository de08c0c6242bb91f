import {
  type Faults,
  FAULTS_PATH,
  faultsSchema,
} from "@novosel/dev-api/faults";
import { useCallback, useEffect, useState } from "react";

const POLL_INTERVAL_MS = 2000;

/** faults is null while the API does not answer. It is polled: uploads lower failingUploadCount. */
export function useFaults(apiBaseUrl: string) {
  const [faults, setFaults] = useState<Faults | null>(null);

  const requestFaults = useCallback(
    (init?: RequestInit) =>
      fetch(apiBaseUrl + FAULTS_PATH, init)
        .then((response) => response.json())
        .then((body) => setFaults(faultsSchema.parse(body)))
        .catch(() => setFaults(null)),
    [apiBaseUrl],
  );

  useEffect(() => {
    void requestFaults();
    const timer = setInterval(() => void requestFaults(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [requestFaults]);

  function changeFaults(changes: Partial<Faults>) {
    return requestFaults({
      method: "PATCH",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(changes),
    });
  }

  return { faults, changeFaults };
}
