import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import { LANGUAGE_SETTINGS, type LanguageSetting } from "../i18n/languages";
import type { Services } from "../services";

const LANGUAGE_KEY = "settings/language";

const createSettingsThunk = createAsyncThunk.withTypes<{ extra: Services }>();

export const restoreLanguageSetting = createSettingsThunk(
  "settings/restoreLanguage",
  async (_: undefined, { extra }) => {
    const storedValue = await extra.device.storage.getItem(LANGUAGE_KEY);
    return (
      LANGUAGE_SETTINGS.find((setting) => setting === storedValue) ?? "system"
    );
  },
);

export const saveLanguageSetting = createSettingsThunk(
  "settings/saveLanguage",
  (language: LanguageSetting, { extra }) =>
    extra.device.storage.setItem(LANGUAGE_KEY, language),
);

const initialState: { language: LanguageSetting } = { language: "system" };

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(restoreLanguageSetting.fulfilled, (state, action) => {
        state.language = action.payload;
      })
      .addCase(saveLanguageSetting.pending, (state, action) => {
        state.language = action.meta.arg;
      });
  },
});
