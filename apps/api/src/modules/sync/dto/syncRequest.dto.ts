import { ApiExtraModels, ApiProperty, refs } from "@nestjs/swagger";
import { MAX_SYNC_OPERATIONS } from "@novosel/domain";
import { isObject } from "class-validator";
import { IdField, isId, Satisfies, TextField } from "../../../common/fields.ts";
import {
  OPERATION_DTO_CLASSES,
  type UnvalidatedOperation,
} from "./operations.dto.ts";

const MAX_DEVICE_ID_LENGTH = 100;

function hasId(value: unknown): boolean {
  return isObject<{ id?: unknown }>(value) && isId(value.id);
}

@ApiExtraModels(...OPERATION_DTO_CLASSES)
export class SyncRequestDto {
  @IdField()
  staffId!: string;

  @TextField(MAX_DEVICE_ID_LENGTH)
  deviceId!: string;

  /** Each one is validated separately, so that an invalid one does not fail the others. */
  @Satisfies(
    "an array of objects that each have a UUID id",
    (value) => Array.isArray(value) && value.every(hasId),
  )
  @ApiProperty({
    type: "array",
    maxItems: MAX_SYNC_OPERATIONS,
    items: { oneOf: refs(...OPERATION_DTO_CLASSES) },
  })
  operations!: UnvalidatedOperation[];
}
