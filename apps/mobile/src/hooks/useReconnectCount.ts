import { useAppSelector } from "../store/hooks";

/** Rises each time the phone regains its network connection. */
export function useReconnectCount(): number {
  return useAppSelector((state) => state.connectivity.reconnectCount);
}
