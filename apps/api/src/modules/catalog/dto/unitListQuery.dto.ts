import { EnumField, OptionalField } from "../../../common/fields.ts";

export class UnitListQueryDto {
  @OptionalField()
  @EnumField(["available"])
  status?: "available";
}
