import { MORTGAGE_FIELDS, type MortgageForm } from "@novosel/domain";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const mortgageFormSchema = z.record(z.enum(MORTGAGE_FIELDS), z.string());

/** The rate has no default: any figure would read as an offer. */
const initialState: MortgageForm = {
  downPaymentPercent: "20",
  termYears: "20",
  annualRatePercent: "",
};

export const mortgageSlice = createSlice({
  name: "mortgage",
  initialState,
  reducers: {
    mortgageFormChanged: (
      state,
      { payload }: PayloadAction<Partial<MortgageForm>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { mortgageFormChanged } = mortgageSlice.actions;
