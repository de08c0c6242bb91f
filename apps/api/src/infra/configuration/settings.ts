import { isIP, isPort, isURL } from "class-validator";
import { IANAZone } from "luxon";
import type { MediaSettings } from "../media/createMediaStorage.ts";
import { StartupError } from "../startupError.ts";

const MIN_JWT_SECRET_LENGTH = 32;
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

export type Environment = Readonly<Record<string, string | undefined>>;

export class SettingsError extends StartupError {}

/** An abstract class, so that it is also the injection token. */
export abstract class ApiConfiguration {
  abstract readonly businessTimeZone: string;
  abstract readonly logLevel: string;
  /** Addresses and CIDR ranges whose X-Forwarded-For header is trusted. */
  abstract readonly trustedProxies: string[];
}

export function parseApiConfiguration(
  environment: Environment,
): ApiConfiguration {
  return {
    businessTimeZone: parseBusinessTimeZone(environment),
    logLevel: readSetting(environment, "LOG_LEVEL", {
      expected: `one of ${LOG_LEVELS.join(", ")}`,
      isValid: (value) => LOG_LEVELS.includes(value),
      defaultValue: "info",
    }),
    trustedProxies: splitList(
      readSetting(environment, "TRUSTED_PROXIES", {
        expected: "IP addresses or CIDR ranges, separated by commas",
        isValid: (value) => splitList(value).every(isAddressRange),
        defaultValue: "127.0.0.1,::1",
      }),
    ),
  };
}

export function parseBusinessTimeZone(environment: Environment): string {
  return readSetting(environment, "BUSINESS_TIME_ZONE", {
    expected: "an IANA time zone such as Europe/Moscow",
    isValid: (value) => IANAZone.isValidZone(value),
    defaultValue: "Europe/Moscow",
  });
}

export function parseDatabaseUrl(environment: Environment): string {
  return readSetting(environment, "DATABASE_URL", {
    expected: "postgres://USER:PASSWORD@HOST:PORT/DATABASE",
    isValid: (value) =>
      /^postgres(ql)?:\/\//.test(value) && URL.canParse(value),
    isSecret: true,
  });
}

export function parseJwtSecret(environment: Environment): string {
  return readSetting(environment, "JWT_SECRET", {
    expected: `${MIN_JWT_SECRET_LENGTH} characters or more`,
    isValid: (value) => value.length >= MIN_JWT_SECRET_LENGTH,
    isSecret: true,
  });
}

export function parseListenAddress(environment: Environment) {
  const host = readSetting(environment, "HOST", {
    expected: "an IP address or a host name",
    isValid: (value) => isIP(value) || /^[a-z\d.-]+$/i.test(value),
    defaultValue: "127.0.0.1",
  });
  const port = readSetting(environment, "PORT", {
    expected: "an integer from 1 to 65535",
    isValid: (value) => isPort(value) && Number(value) > 0,
    defaultValue: "8000",
  });
  return { host, port: Number(port) };
}

export function parseMediaSettings(environment: Environment): MediaSettings {
  if (!environment.S3_ENDPOINT && !environment.S3_BUCKET) {
    const directory = readSetting(environment, "MEDIA_DIRECTORY", {
      expected: "the path of the media directory, unless S3_ENDPOINT is set",
    });
    return { kind: "disk", directory };
  }
  if (environment.MEDIA_DIRECTORY) {
    throw new SettingsError(
      "Conflicting settings: set either MEDIA_DIRECTORY or the S3_* variables, not both",
    );
  }

  return {
    kind: "s3",
    endpoint: readSetting(environment, "S3_ENDPOINT", {
      expected: "an http:// or https:// URL without a path",
      isValid: isOrigin,
      isSecret: true,
    }),
    bucket: readSetting(environment, "S3_BUCKET", {
      expected: "the name of an existing bucket",
    }),
    accessKey: readSetting(environment, "S3_ACCESS_KEY", {
      expected: "the access key of the bucket",
    }),
    secretKey: readSetting(environment, "S3_SECRET_KEY", {
      expected: "the secret key of the bucket",
    }),
    region: environment.S3_REGION || undefined,
  };
}

interface SettingRule {
  expected: string;
  isValid?: (value: string) => boolean;
  defaultValue?: string;
  /** Keeps the value out of the error message. */
  isSecret?: boolean;
}

function readSetting(
  environment: Environment,
  name: string,
  { expected, isValid, defaultValue, isSecret }: SettingRule,
): string {
  const value = environment[name] || defaultValue;
  if (value === undefined) {
    throw new SettingsError(`Missing ${name}: expected ${expected}`);
  }
  if (isValid && !isValid(value)) {
    const subject = isSecret ? name : `${name} "${value}"`;
    throw new SettingsError(`Invalid ${subject}: expected ${expected}`);
  }
  return value;
}

function splitList(value: string): string[] {
  return value.split(",").map((element) => element.trim());
}

function isAddressRange(value: string): boolean {
  const [, address, prefixLength = "1"] =
    /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
  return isIP(address) && Number(prefixLength) <= (isIP(address, 4) ? 32 : 128);
}

function isOrigin(value: string): boolean {
  const options = {
    protocols: ["http", "https"],
    require_protocol: true,
    require_tld: false,
    allow_underscores: true,
  };
  return isURL(value, options) && new URL(value).pathname === "/";
}
