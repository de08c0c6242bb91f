// Each decorator declares a DTO field once, for both validation and OpenAPI.
import { applyDecorators } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import { Transform, Type } from "class-transformer";
import {
  IsIn,
  isISO8601,
  IsOptional,
  Matches,
  ValidateBy,
} from "class-validator";
import { MONTH_PATTERN } from "./businessMonth.ts";
import { UUID_PATTERN } from "./validation.ts";

const MAX_DATABASE_INTEGER = 2 ** 31 - 1;

/** PostgreSQL text can hold neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const TIMESTAMP_PATTERN =
  /^(19[7-9]|[2-9]\d\d)\d-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

export function OptionalField() {
  return applyDecorators(IsOptional(), ApiProperty({ required: false }));
}

export function IdField() {
  return applyDecorators(
    Transform(({ value }) => normalizeId(value)),
    Satisfies("a UUID", isId),
    ApiProperty({ type: String, format: "uuid" }),
  );
}

export function IdListField(maxItems: number) {
  return applyDecorators(
    Transform(({ value }): unknown =>
      Array.isArray(value) ? value.map(normalizeId) : value,
    ),
    Satisfies(
      `an array of at most ${maxItems} UUIDs`,
      (value) =>
        Array.isArray(value) && value.length <= maxItems && value.every(isId),
    ),
    ApiProperty({ type: [String], format: "uuid", maxItems }),
  );
}

/** maxLength counts code points, as PostgreSQL does. */
export function TextField(maxLength: number, { shouldTrim = false } = {}) {
  return applyDecorators(
    Transform(({ value }): unknown =>
      shouldTrim && typeof value === "string" ? value.trim() : value,
    ),
    Satisfies(
      `text of 1 to ${maxLength} characters, without NUL or unpaired surrogates`,
      (value) =>
        typeof value === "string" &&
        value !== "" &&
        [...value].length <= maxLength &&
        !UNSTORABLE_CHARACTER_PATTERN.test(value),
    ),
    ApiProperty({ type: String, minLength: 1, maxLength }),
  );
}

export function EnumField(values: readonly string[]) {
  return applyDecorators(IsIn(values), ApiProperty({ enum: [...values] }));
}

export function IntegerField(minimum: number, maximum = MAX_DATABASE_INTEGER) {
  return applyDecorators(
    Satisfies(
      `an integer from ${minimum} to ${maximum}`,
      (value) => Number.isInteger(value) && isInRange(value, minimum, maximum),
    ),
    ApiProperty({ type: "integer", minimum, maximum }),
  );
}

export function QueryIntegerField(minimum: number, maximum?: number) {
  return applyDecorators(
    Type(() => Number),
    IntegerField(minimum, maximum),
    OptionalField(),
  );
}

export function TimestampField() {
  return applyDecorators(
    Satisfies(
      "an ISO 8601 timestamp with a time zone, from the year 1970 on",
      (value) =>
        typeof value === "string" &&
        TIMESTAMP_PATTERN.test(value) &&
        isISO8601(value, { strict: true }) &&
        !Number.isNaN(Date.parse(value)),
    ),
    ApiProperty({ type: String, format: "date-time" }),
  );
}

export function MonthField() {
  return applyDecorators(
    Matches(MONTH_PATTERN, { message: "$property must have the form YYYY-MM" }),
    ApiProperty({ type: String, pattern: MONTH_PATTERN.source }),
  );
}

/** Fails with the message "<field> must be <expected>". */
export function Satisfies(
  expected: string,
  isValid: (value: unknown, dto: object) => boolean,
): PropertyDecorator {
  return ValidateBy({
    name: expected,
    validator: {
      validate: (value, context) => isValid(value, context?.object ?? {}),
      defaultMessage: () => `$property must be ${expected}`,
    },
  });
}

export function isInRange(value: unknown, minimum: number, maximum: number) {
  return typeof value === "number" && value >= minimum && value <= maximum;
}

export function isId(value: unknown): value is string {
  return typeof value === "string" && UUID_PATTERN.test(value);
}

function normalizeId(value: unknown): unknown {
  return isId(value) ? value.toLowerCase() : value;
}
