import { expect, it } from "vitest";
import {
  parseApiConfiguration,
  parseDatabaseUrl,
  parseJwtSecret,
  parseListenAddress,
  parseMediaSettings,
} from "./settings.ts";

const S3_ENVIRONMENT = {
  S3_ENDPOINT: "https://storage.example.test:9000",
  S3_BUCKET: "novosel",
  S3_ACCESS_KEY: "access",
  S3_SECRET_KEY: "secret",
};

it.each([
  ["DATABASE_URL", undefined, parseDatabaseUrl],
  ["DATABASE_URL", "mysql://localhost/novosel", parseDatabaseUrl],
  ["JWT_SECRET", undefined, parseJwtSecret],
  ["JWT_SECRET", "x".repeat(31), parseJwtSecret],
  ["PORT", "0", parseListenAddress],
  ["PORT", "80a", parseListenAddress],
  ["HOST", "http://localhost", parseListenAddress],
  ["MEDIA_DIRECTORY", undefined, parseMediaSettings],
  ["BUSINESS_TIME_ZONE", "Moscow", parseApiConfiguration],
  ["LOG_LEVEL", "loud", parseApiConfiguration],
  ["TRUSTED_PROXIES", "true", parseApiConfiguration],
  ["TRUSTED_PROXIES", "10.0.0.0/33", parseApiConfiguration],
])("names %s when its value is %s", (name, value, parse) => {
  expect(() => parse({ [name]: value })).toThrow(name);
});

it("keeps an invalid secret out of the message", () => {
  expect(() => parseJwtSecret({ JWT_SECRET: "hunter2" })).toThrow(
    /^Invalid JWT_SECRET: expected 32 characters or more$/,
  );
});

it("defaults to Moscow time and to proxies on the same machine", () => {
  expect(parseApiConfiguration({})).toEqual({
    businessTimeZone: "Europe/Moscow",
    logLevel: "info",
    trustedProxies: ["127.0.0.1", "::1"],
  });
});

it("chooses S3 when its settings are present", () => {
  expect(parseMediaSettings(S3_ENVIRONMENT)).toMatchObject({
    kind: "s3",
    bucket: "novosel",
  });
});

it.each(Object.keys(S3_ENVIRONMENT))(
  "names %s when it alone is missing",
  (name) => {
    expect(() => parseMediaSettings({ ...S3_ENVIRONMENT, [name]: "" })).toThrow(
      `Missing ${name}`,
    );
  },
);

it("refuses a media directory together with S3", () => {
  expect(() =>
    parseMediaSettings({ ...S3_ENVIRONMENT, MEDIA_DIRECTORY: "media" }),
  ).toThrow("not both");
});
