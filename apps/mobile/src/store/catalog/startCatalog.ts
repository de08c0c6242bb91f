import type { UnknownAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { z } from "zod";
import { prioritizeValueWrites } from "../../offline/priorityStorage";
import type { Services } from "../../services";
import type { AppStore, RootState } from "../createStore";
import { mortgageFormChanged, mortgageFormSchema } from "./mortgageSlice";
import { SHORTLIST_NAMES, shortlistSchema } from "./shortlist";
import { shortlistRestored } from "./shortlistsSlice";
import {
  type RecordName,
  type RecordStatus,
  recordStatusChanged,
} from "./storageStatusSlice";
import { StoredRecord } from "./storedRecord";

interface RecordDefinition<Value> {
  recordName: RecordName;
  schema: z.ZodType<Value>;
  selectValue: (state: RootState) => Value;
  createRestoreAction: (value: Value) => UnknownAction;
}

/** Restores the buyer's lists and mortgage inputs, and keeps them stored. Never rejects. */
export async function startCatalog(
  store: AppStore,
  services: Services,
): Promise<void> {
  await Promise.all([
    ...SHORTLIST_NAMES.map((listName) =>
      persistRecord(store, services, {
        recordName: listName,
        schema: shortlistSchema,
        selectValue: (state) => state.shortlists[listName],
        createRestoreAction: (shortlist) =>
          shortlistRestored({ listName, shortlist }),
      }),
    ),
    persistRecord(store, services, {
      recordName: "mortgage",
      schema: mortgageFormSchema,
      selectValue: (state) => state.mortgage,
      createRestoreAction: mortgageFormChanged,
    }),
  ]);
}

async function persistRecord<Value>(
  store: AppStore,
  { device, responseCache }: Services,
  {
    recordName,
    schema,
    selectValue,
    createRestoreAction,
  }: RecordDefinition<Value>,
): Promise<void> {
  const record = new StoredRecord(
    prioritizeValueWrites(device.storage, () => responseCache.evictAll()),
    `catalog/${recordName}`,
    schema,
  );
  const setStatus = (changes: Partial<RecordStatus>) =>
    void store.dispatch(recordStatusChanged({ recordName, changes }));
  const getContent = () => ({
    value: selectValue(store.getState()),
    wasReset: store.getState().catalogStorage[recordName].wasReset,
  });

  try {
    const { value, wasReset } = await record.read();
    if (value !== null) store.dispatch(createRestoreAction(value));
    setStatus({ wasReset });
  } catch {
    return setStatus({ failure: "read" });
  }

  let writtenContent = getContent();
  store.subscribe(() => {
    const content = getContent();
    if (shallowEqual(content, writtenContent)) return;
    writtenContent = content;
    record.write(content).then(
      () => setStatus({ failure: null }),
      () => setStatus({ failure: "write" }),
    );
  });
}
