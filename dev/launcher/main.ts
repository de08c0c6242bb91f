import concurrently from "concurrently";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { renderUnicodeCompact } from "uqr";
import { EXPO_ENVIRONMENT } from "./expoEnvironment.ts";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
const {
  PORT = "8000",
  METRO_PORT = "8081",
  PREVIEW_PORT = "8082",
} = process.env;

const { lan: isLan } = parseArgs({
  options: { lan: { type: "boolean" } },
}).values;
const host = isLan ? findLanAddress() : "127.0.0.1";
const apiBaseUrl = `http://${host}:${PORT}`;

const { commands, result } = concurrently(
  [
    {
      name: "api",
      command: "npm run -s dev:api",
      cwd: ROOT_DIRECTORY,
      env: { PORT, HOST: isLan ? "0.0.0.0" : host },
    },
    {
      name: "phone",
      command: `expo start --port ${METRO_PORT} ${isLan ? "--lan" : "--localhost"}`,
      cwd: path.join(ROOT_DIRECTORY, "apps/mobile"),
      env: {
        ...EXPO_ENVIRONMENT,
        API_BASE_URL: apiBaseUrl,
        ...(isLan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      },
    },
    {
      name: "preview",
      command: `expo start --web --port ${PREVIEW_PORT} --localhost`,
      cwd: path.join(ROOT_DIRECTORY, "dev/preview"),
      env: {
        ...EXPO_ENVIRONMENT,
        BROWSER: "none",
        EXPO_PUBLIC_API_BASE_URL: apiBaseUrl,
      },
    },
  ],
  {
    killOthersOn: ["failure", "success"],
    prefixColors: ["blue", "magenta", "green"],
  },
);

// The API's first output says that it is listening, and lists the test logins.
const subscription = commands[0]?.stdout.subscribe(() => {
  subscription?.unsubscribe();
  console.log(formatAddresses());
});

await result.catch(() => (process.exitCode = 1));

function findLanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) {
    throw new Error(
      "--lan found no IPv4 address: connect to a network or set LAN_ADDRESS",
    );
  }
  return address;
}

function formatAddresses(): string {
  const expoUrl = `exp://${host}:${METRO_PORT}`;
  const phoneLines = isLan
    ? [`On a phone:   ${expoUrl} in Expo Go`, renderUnicodeCompact(expoUrl)]
    : ["On a phone:   start with `npm run dev -- --lan`"];
  return [
    "",
    `In a browser: http://localhost:${PREVIEW_PORT}`,
    ...phoneLines,
    "Ctrl-C stops everything.",
    "",
  ].join("\n");
}
