import type { Device } from "@novosel/mobile/device/device";
import { browserFileStorage } from "./standIns/fileStorage";
import { browserKeyValueStorage } from "./standIns/keyValueStorage";
import { browserPhotoSource } from "./standIns/photoSource";
import { ScrollPager } from "./standIns/ScrollPager";
import { browserSharing } from "./standIns/sharing";
import { browserTokenStorage } from "./standIns/tokenStorage";

export function createPreviewDevice(): Device {
  return {
    httpAdapter: "xhr",
    storage: browserKeyValueStorage,
    tokenStorage: browserTokenStorage,
    fileStorage: browserFileStorage,
    photoSource: browserPhotoSource,
    sharing: browserSharing,
    Pager: ScrollPager,
  };
}
