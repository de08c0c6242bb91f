import type { ComponentType } from "react";
import type { HttpAdapter } from "../api/httpClient";
import type { FileStorage } from "./fileStorage";
import type { KeyValueStorage } from "./keyValueStorage";
import type { PagerProps } from "./pager";
import type { PhotoSource } from "./photoSource";
import type { Sharing } from "./sharing";
import type { TokenStorage } from "./tokenStorage";

/** Everything that only a phone provides. An entry point hands an implementation to the app. */
export interface Device {
  httpAdapter: HttpAdapter;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  photoSource: PhotoSource;
  sharing: Sharing;
  Pager: ComponentType<PagerProps>;
}
