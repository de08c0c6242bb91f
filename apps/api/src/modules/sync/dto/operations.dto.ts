import { applyDecorators, type Type as Class } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import {
  type InspectionCompletion,
  type ItemResultUpsert,
  MAX_CHECKLIST_ID_LENGTH,
  type RemarkDelete,
  type RemarkUpsert,
  type SyncOperation,
} from "@novosel/domain";
import { Type } from "class-transformer";
import { IsObject, ValidateNested } from "class-validator";
import { ApiError } from "../../../common/apiError.ts";
import {
  EnumField,
  IdField,
  TextField,
  TimestampField,
} from "../../../common/fields.ts";
import { parseDto } from "../../../common/validation.ts";
import {
  CompletionPayloadDto,
  InspectionPayloadDto,
  ItemResultPayloadDto,
  RemarkUpsertPayloadDto,
} from "./payloads.dto.ts";

function PayloadField(payloadClass: Class) {
  return applyDecorators(
    Type(() => payloadClass),
    IsObject(),
    ValidateNested(),
    ApiProperty({ type: payloadClass }),
  );
}

class OperationDto {
  @IdField() id!: string;
  @TimestampField() createdAt!: string;
}

class ItemResultUpsertDto extends OperationDto implements ItemResultUpsert {
  @EnumField(["itemResult"]) entity!: "itemResult";
  @EnumField(["upsert"]) op!: "upsert";
  @TextField(MAX_CHECKLIST_ID_LENGTH) entityId!: string;
  @PayloadField(ItemResultPayloadDto) payload!: ItemResultPayloadDto;
}

class RemarkUpsertDto extends OperationDto implements RemarkUpsert {
  @EnumField(["remark"]) entity!: "remark";
  @EnumField(["upsert"]) op!: "upsert";
  @IdField() entityId!: string;
  @PayloadField(RemarkUpsertPayloadDto) payload!: RemarkUpsertPayloadDto;
}

class RemarkDeleteDto extends OperationDto implements RemarkDelete {
  @EnumField(["remark"]) entity!: "remark";
  @EnumField(["delete"]) op!: "delete";
  @IdField() entityId!: string;
  @PayloadField(InspectionPayloadDto) payload!: InspectionPayloadDto;
}

class CompletionDto extends OperationDto implements InspectionCompletion {
  @EnumField(["inspection"]) entity!: "inspection";
  @EnumField(["upsert"]) op!: "upsert";
  @IdField() entityId!: string;
  @PayloadField(CompletionPayloadDto) payload!: CompletionPayloadDto;
}

const OPERATION_KINDS = [
  { entity: "itemResult", op: "upsert", dtoClass: ItemResultUpsertDto },
  { entity: "remark", op: "upsert", dtoClass: RemarkUpsertDto },
  { entity: "remark", op: "delete", dtoClass: RemarkDeleteDto },
  { entity: "inspection", op: "upsert", dtoClass: CompletionDto },
];

export const OPERATION_DTO_CLASSES = OPERATION_KINDS.map(
  (kind) => kind.dtoClass,
);

/** An element of a sync request, of which only the id has been validated. */
export interface UnvalidatedOperation {
  id: string;
  entity?: unknown;
  op?: unknown;
}

/** Throws an ApiError that names the invalid field. */
export function parseOperation(value: UnvalidatedOperation): SyncOperation {
  const kind = OPERATION_KINDS.find(
    ({ entity, op }) => entity === value.entity && op === value.op,
  );
  if (!kind) {
    const kindNames = OPERATION_KINDS.map(
      ({ entity, op }) => `${entity} ${op}`,
    );
    throw new ApiError(
      "invalid_request",
      `entity and op must be one of: ${kindNames.join(", ")}`,
    );
  }
  return parseDto<SyncOperation>(kind.dtoClass, value);
}
