import { account } from "./account";
import { catalog } from "./catalog";
import { common } from "./common";
import { errors } from "./errors";
import { format } from "./format";
import { inspection } from "./inspection";
import { remark } from "./remark";
import { report } from "./report";
import { syncQueue } from "./syncQueue";
import { team } from "./team";
import { viewer } from "./viewer";

export const ru = {
  account,
  catalog,
  common,
  errors,
  format,
  inspection,
  remark,
  report,
  syncQueue,
  team,
  viewer,
};
