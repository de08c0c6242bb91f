import { MAX_CHECKLIST_ID_LENGTH } from "@novosel/domain";
import { QueryIntegerField, TextField } from "../../../common/fields.ts";

export class TemplateParametersDto {
  @TextField(MAX_CHECKLIST_ID_LENGTH)
  id!: string;
}

export class TemplateQueryDto {
  @QueryIntegerField(1)
  version?: number;
}
