import { MAX_PAGE_SIZE } from "@novosel/domain";
import { QueryIntegerField } from "./fields.ts";

export class PageDto {
  @QueryIntegerField(1, MAX_PAGE_SIZE)
  limit: number = 50;

  @QueryIntegerField(0)
  offset: number = 0;
}
