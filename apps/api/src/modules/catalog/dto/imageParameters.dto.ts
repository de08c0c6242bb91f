import { ApiProperty } from "@nestjs/swagger";
import { MEDIA_SIZES, type MediaSize } from "@novosel/domain";
import { Matches } from "class-validator";
import { EnumField } from "../../../common/fields.ts";
import { MEDIA_ID_PATTERN } from "../../../infra/media/storageKeys.ts";

export class ImageParametersDto {
  @Matches(MEDIA_ID_PATTERN)
  @ApiProperty({ pattern: MEDIA_ID_PATTERN.source })
  mediaId!: string;

  @EnumField(MEDIA_SIZES)
  size!: MediaSize;
}
