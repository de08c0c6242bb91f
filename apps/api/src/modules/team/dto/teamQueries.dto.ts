import { INSPECTION_STATUSES, type InspectionStatus } from "@novosel/domain";
import {
  EnumField,
  IdField,
  MonthField,
  OptionalField,
} from "../../../common/fields.ts";
import { PageDto } from "../../../common/page.dto.ts";

export class RewardsQueryDto {
  @OptionalField()
  @MonthField()
  month?: string;
}

export class TeamInspectionsQueryDto extends PageDto {
  @OptionalField()
  @IdField()
  staffId?: string;

  /** The month of completion, so it excludes open inspections. */
  @OptionalField()
  @MonthField()
  month?: string;

  @OptionalField()
  @EnumField([...INSPECTION_STATUSES, "open"])
  status?: InspectionStatus | "open";
}
