import { ApiProperty } from "@nestjs/swagger";
import { IdField } from "../../../common/fields.ts";

export class PhotoIdsDto {
  @IdField()
  remarkId!: string;

  @IdField()
  photoId!: string;
}

export class PhotoUploadDto extends PhotoIdsDto {
  @ApiProperty({ type: String, format: "binary" })
  file!: Buffer;
}
