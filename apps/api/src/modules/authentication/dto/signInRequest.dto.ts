import { TextField } from "../../../common/fields.ts";
import { MAX_PASSWORD_LENGTH } from "../password.ts";

const MAX_EMAIL_LENGTH = 320;

export class SignInRequestDto {
  @TextField(MAX_EMAIL_LENGTH)
  email!: string;

  @TextField(MAX_PASSWORD_LENGTH)
  password!: string;
}
