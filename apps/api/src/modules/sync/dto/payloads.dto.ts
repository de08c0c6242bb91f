import { applyDecorators } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import {
  ITEM_STATES,
  type ItemState,
  MAX_CHECKLIST_ID_LENGTH,
  MAX_REMARK_LENGTH,
  SEVERITIES,
  type Severity,
} from "@novosel/domain";
import {
  EnumField,
  IdField,
  IdListField,
  IntegerField,
  isInRange,
  Satisfies,
  TextField,
  TimestampField,
} from "../../../common/fields.ts";

/** Bounds the lists only. They can exceed the photos per remark, because edits accumulate ids. */
const MAX_LISTED_PHOTO_IDS = 100;

function CoordinateField() {
  return applyDecorators(
    Satisfies(
      "a number from 0 to 1, or null together with the other coordinate",
      (value, { planX, planY }: Partial<RemarkUpsertPayloadDto>) =>
        isInRange(value, 0, 1) || (planX === null && planY === null),
    ),
    ApiProperty({ type: Number, minimum: 0, maximum: 1, nullable: true }),
  );
}

export class InspectionPayloadDto {
  @IdField()
  inspectionId!: string;
}

export class ItemResultPayloadDto extends InspectionPayloadDto {
  @EnumField(ITEM_STATES)
  state!: ItemState;

  @IntegerField(0)
  baseRevision!: number;
}

export class RemarkUpsertPayloadDto extends InspectionPayloadDto {
  @TextField(MAX_CHECKLIST_ID_LENGTH)
  itemId!: string;

  @TextField(MAX_REMARK_LENGTH, { shouldTrim: true })
  text!: string;

  @EnumField(SEVERITIES)
  severity!: Severity;

  @CoordinateField()
  planX!: number | null;

  @CoordinateField()
  planY!: number | null;

  @IdListField(MAX_LISTED_PHOTO_IDS)
  addedPhotoIds!: string[];

  @IdListField(MAX_LISTED_PHOTO_IDS)
  removedPhotoIds!: string[];

  @TimestampField()
  updatedAt!: string;

  @IntegerField(0)
  baseRevision!: number;
}

export class CompletionPayloadDto {
  @EnumField(["completed"])
  status!: "completed";

  @IdField()
  responsibleId!: string;
}
