import { type Session, sessionSchema } from "@novosel/domain";
import type { AxiosInstance } from "axios";

export async function createSession(
  client: AxiosInstance,
  email: string,
  password: string,
): Promise<Session> {
  const response = await client.post("/auth/login", { email, password });
  return sessionSchema.parse(response.data);
}

export async function refreshSession(
  client: AxiosInstance,
  refreshToken: string,
  signal: AbortSignal,
): Promise<Session> {
  const body = { refreshToken };
  const response = await client.post("/auth/refresh", body, { signal });
  return sessionSchema.parse(response.data);
}

export async function revokeSession(
  client: AxiosInstance,
  refreshToken: string,
): Promise<void> {
  await client.post("/auth/logout", { refreshToken });
}
