import type { KeyValueStorage } from "../device/keyValueStorage";

const DEVICE_ID_KEY = "device-id";

/** The server uses the id to tell a correction on one device from a conflict between two. */
export async function loadDeviceId(
  storage: KeyValueStorage,
  generateId: () => string,
): Promise<string> {
  const storedId = await storage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = generateId();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
