import { type Faults, REFUSAL_STATUSES } from "@novosel/dev-api/faults";
import { useState } from "react";
import { getAirplaneMode } from "../settings";
import { useFaults } from "./useFaults";

interface FaultPanelProps {
  apiBaseUrl: string;
  onAirplaneModeChange(isEnabled: boolean): void;
}

export function FaultPanel({
  apiBaseUrl,
  onAirplaneModeChange,
}: FaultPanelProps) {
  const { faults, changeFaults } = useFaults(apiBaseUrl);
  const [isAirplaneMode, setIsAirplaneMode] = useState(getAirplaneMode);

  async function changeAirplaneMode(isEnabled: boolean) {
    setIsAirplaneMode(isEnabled);
    await changeFaults({ isOffline: isEnabled });
    onAirplaneModeChange(isEnabled);
  }

  if (faults === null) {
    return (
      <section>
        <h2>Faults</h2>
        <p>Waiting for the fake API at {apiBaseUrl}</p>
      </section>
    );
  }
  return (
    <section>
      <h2>Faults</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={(event) => changeAirplaneMode(event.target.checked)}
        />
      </label>
      <label>
        API unreachable
        <input
          type="checkbox"
          checked={faults.isOffline}
          onChange={(event) =>
            changeFaults({ isOffline: event.target.checked })
          }
        />
      </label>
      <NumberSelect
        label="Latency, ms"
        value={faults.latencyMs}
        options={[500, 3000, 15_000]}
        onChange={(latencyMs) => changeFaults({ latencyMs })}
      />
      <NumberSelect
        label="Refuse with status"
        value={faults.refusalStatus ?? 0}
        options={REFUSAL_STATUSES}
        onChange={(status) =>
          changeFaults({
            refusalStatus: (status || null) as Faults["refusalStatus"],
          })
        }
      />
      <NumberSelect
        label="Uploads to fail"
        value={faults.failingUploadCount}
        options={[1, 2, 3, 4, 5]}
        onChange={(failingUploadCount) => changeFaults({ failingUploadCount })}
      />
    </section>
  );
}

interface NumberSelectProps {
  label: string;
  /** 0 is "Off". */
  value: number;
  options: readonly number[];
  onChange(value: number): void;
}

function NumberSelect({ label, value, options, onChange }: NumberSelectProps) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(Number(event.target.value))}
      >
        {[...new Set([0, ...options, value])].map((option) => (
          <option key={option} value={option}>
            {option || "Off"}
          </option>
        ))}
      </select>
    </label>
  );
}
