import { useRef, useState } from "react";
import { sendAirplaneMode } from "../airplaneMode";
import { FaultPanel } from "./FaultPanel";
import { LoginPanel } from "./LoginPanel";
import "./shell.css";

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  "Small phone": { width: 320, height: 568 },
  Tablet: { width: 820, height: 1180 },
};
type ScreenName = keyof typeof SCREEN_SIZES;

interface PreviewShellProps {
  apiBaseUrl: string;
}

/** The app runs in an iframe, so that its window dimensions and modals are those of the frame. */
export function PreviewShell({ apiBaseUrl }: PreviewShellProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenName, setScreenName] = useState<ScreenName>("Phone");

  function relaunchApp(form: FormData) {
    const path = String(form.get("link"))
      .trim()
      .replace(/^(novosel:)?\/*/, "/");
    frameRef.current?.contentWindow?.location.assign(path);
  }

  function applyAirplaneMode(isEnabled: boolean) {
    const appWindow = frameRef.current?.contentWindow;
    if (appWindow) sendAirplaneMode(appWindow, isEnabled);
  }

  return (
    <div className="preview-shell">
      <iframe
        ref={frameRef}
        title="Novosel"
        src={`${window.location.pathname}?${new URLSearchParams({ api: apiBaseUrl })}`}
        style={SCREEN_SIZES[screenName]}
      />
      <aside>
        <h1>Novosel preview</h1>
        <section>
          <h2>Device</h2>
          <label>
            Screen
            <select
              value={screenName}
              onChange={(event) =>
                setScreenName(event.target.value as ScreenName)
              }
            >
              {Object.keys(SCREEN_SIZES).map((name) => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
          <form action={relaunchApp}>
            <input
              name="link"
              aria-label="Link to open"
              placeholder="novosel:// link (optional)"
            />
            <button>Relaunch</button>
          </form>
        </section>
        <FaultPanel
          apiBaseUrl={apiBaseUrl}
          onAirplaneModeChange={applyAirplaneMode}
        />
        <LoginPanel />
      </aside>
    </div>
  );
}
