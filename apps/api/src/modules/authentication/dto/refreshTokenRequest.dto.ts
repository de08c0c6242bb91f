import { TextField } from "../../../common/fields.ts";

export class RefreshTokenRequestDto {
  @TextField(200)
  refreshToken!: string;
}
