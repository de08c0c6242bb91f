import { EnumField, OptionalField } from "../../../common/fields.ts";
import { PageDto } from "../../../common/page.dto.ts";

/** limit and offset apply to the history only: the open inspections are always complete. */
export class OwnInspectionsQueryDto extends PageDto {
  @OptionalField()
  @EnumField(["open", "completed"])
  status?: "open" | "completed";
}
