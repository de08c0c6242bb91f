import { describeMediaStorageContract } from "@novosel/api/infra/media/testing/mediaStorageContract";
import { MemoryMediaStorage } from "./memoryMediaStorage.ts";

describeMediaStorageContract(
  "MemoryMediaStorage",
  () => new MemoryMediaStorage(),
);
