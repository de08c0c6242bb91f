// The settings are in sessionStorage, which a tab shares with its iframe, because the app's
// navigation rewrites the URL.

const API_KEY = "api";
const AIRPLANE_MODE_KEY = "airplaneMode";

/** Moves `?api=URL&airplaneMode=true` out of the URL, whose path the app reads as a link. */
export function storeQuerySettings(): void {
  const url = new URL(window.location.href);
  for (const key of [API_KEY, AIRPLANE_MODE_KEY]) {
    const value = url.searchParams.get(key);
    if (value !== null) sessionStorage.setItem(key, value);
    url.searchParams.delete(key);
  }
  window.history.replaceState(null, "", url);
}

export function getApiBaseUrl(): string {
  return (
    sessionStorage.getItem(API_KEY) ??
    process.env.EXPO_PUBLIC_API_BASE_URL ??
    "http://127.0.0.1:8000"
  );
}

export function getAirplaneMode(): boolean {
  return sessionStorage.getItem(AIRPLANE_MODE_KEY) === "true";
}

export function storeAirplaneMode(isEnabled: boolean): void {
  sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isEnabled));
}
