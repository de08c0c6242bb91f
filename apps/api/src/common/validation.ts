import {
  type ArgumentMetadata,
  Injectable,
  type PipeTransform,
  type Type,
} from "@nestjs/common";
import { plainToInstance } from "class-transformer";
import { isObject, validateSync, type ValidationError } from "class-validator";
import { ApiError } from "./apiError.ts";

export const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Validates every `@Body()`, `@Query()` and `@Param()` argument whose type is a DTO class. */
@Injectable()
export class DtoValidationPipe implements PipeTransform {
  transform(value: unknown, { type, metatype, data }: ArgumentMetadata) {
    const isDto = type !== "custom" && data === undefined && metatype;
    return isDto ? parseDto<object>(metatype, value) : value;
  }
}

/** Returns the route parameter in lower case, as PostgreSQL prints a UUID. */
@Injectable()
export class IdPipe implements PipeTransform<string, string> {
  transform(value: string, { data: parameterName }: ArgumentMetadata): string {
    if (!UUID_PATTERN.test(value)) {
      throw new ApiError("invalid_request", `${parameterName} must be a UUID`);
    }
    return value.toLowerCase();
  }
}

/** Throws an invalid_request error that names each invalid field. Drops undeclared fields. */
export function parseDto<Dto extends object>(
  dtoClass: Type<Dto>,
  value: unknown,
): Dto {
  const dto = instantiateDto(dtoClass, value);
  const errors = validateSync(dto, { whitelist: true, stopAtFirstError: true });
  if (errors.length > 0) {
    throw new ApiError("invalid_request", listMessages(errors).join("; "));
  }
  return dto;
}

function instantiateDto<Dto>(dtoClass: Type<Dto>, value: unknown): Dto {
  if (!isObject(value)) {
    throw new ApiError("invalid_request", "body must be a JSON object");
  }
  try {
    return plainToInstance(dtoClass, value);
  } catch {
    // class-transformer recurses without a limit, and calls a nested "constructor" property.
    throw new ApiError(
      "invalid_request",
      'body must not be deeply nested or have a "constructor" field',
    );
  }
}

function listMessages(errors: ValidationError[], prefix = ""): string[] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => [
    ...Object.values(constraints).map((message) => prefix + message),
    ...listMessages(children, `${prefix}${property}.`),
  ]);
}
