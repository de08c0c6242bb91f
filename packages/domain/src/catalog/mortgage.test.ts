import { describe, expect, it } from "vitest";
import { estimateMortgage, parseMortgageForm } from "./mortgage.ts";

describe("estimateMortgage", () => {
  const terms = {
    downPaymentPercent: 20,
    termYears: 20,
    annualRatePercent: 12,
  };

  it("calculates the annuity payment on the price less the down payment", () => {
    expect(estimateMortgage(10_000_000, terms)).toEqual({
      downPayment: 2_000_000,
      loanAmount: 8_000_000,
      monthlyPayment: 88_087,
    });
  });

  it("divides the loan evenly at a rate of 0", () => {
    const estimate = estimateMortgage(10_000_000, {
      ...terms,
      annualRatePercent: 0,
    });

    expect(estimate.monthlyPayment).toBe(33_333);
  });
});

describe("parseMortgageForm", () => {
  const form = {
    downPaymentPercent: "0",
    termYears: "20",
    annualRatePercent: "5,9",
  };

  it("accepts 0 and a decimal comma", () => {
    expect(parseMortgageForm(form).terms).toEqual({
      downPaymentPercent: 0,
      termYears: 20,
      annualRatePercent: 5.9,
    });
  });

  it("gives neither terms nor an error while a field is blank", () => {
    expect(parseMortgageForm({ ...form, annualRatePercent: "" })).toEqual({
      terms: null,
      invalidFields: [],
    });
  });

  it.each([
    ["downPaymentPercent", "100"],
    ["termYears", "0"],
    ["annualRatePercent", "-1"],
    ["annualRatePercent", "twelve"],
  ])("rejects %s of %j", (field, text) => {
    expect(parseMortgageForm({ ...form, [field]: text })).toEqual({
      terms: null,
      invalidFields: [field],
    });
  });
});
