import { parseNumberInput } from "./numberInput.ts";

export const MORTGAGE_LIMITS = {
  downPaymentPercent: { min: 0, max: 99 },
  termYears: { min: 1, max: 50 },
  annualRatePercent: { min: 0, max: 100 },
} as const;

export type MortgageField = keyof typeof MORTGAGE_LIMITS;
export type MortgageTerms = Record<MortgageField, number>;
export type MortgageForm = Record<MortgageField, string>;

export const MORTGAGE_FIELDS = Object.keys(MORTGAGE_LIMITS) as MortgageField[];

/** Whole roubles. */
export interface MortgageEstimate {
  downPayment: number;
  loanAmount: number;
  monthlyPayment: number;
}

export interface ParsedMortgageForm {
  /** Null while a field is blank or invalid. */
  terms: MortgageTerms | null;
  /** The fields that hold text other than a number within MORTGAGE_LIMITS. */
  invalidFields: MortgageField[];
}

export function parseMortgageForm(form: MortgageForm): ParsedMortgageForm {
  const terms = { downPaymentPercent: 0, termYears: 0, annualRatePercent: 0 };
  const invalidFields: MortgageField[] = [];
  let hasBlankField = false;

  for (const field of MORTGAGE_FIELDS) {
    const value = parseNumberInput(form[field]);
    const { min, max } = MORTGAGE_LIMITS[field];
    if (value === null) hasBlankField = true;
    else if (value >= min && value <= max) terms[field] = value;
    else invalidFields.push(field);
  }
  const isComplete = !hasBlankField && invalidFields.length === 0;
  return { terms: isComplete ? terms : null, invalidFields };
}

/** Calculates an annuity: equal monthly payments, with interest compounded monthly. */
export function estimateMortgage(
  price: number,
  { downPaymentPercent, termYears, annualRatePercent }: MortgageTerms,
): MortgageEstimate {
  const downPayment = Math.round((price * downPaymentPercent) / 100);
  const loanAmount = price - downPayment;
  const monthCount = Math.round(termYears * 12);
  const monthlyRate = annualRatePercent / 100 / 12;
  const discountedShare = 1 - (1 + monthlyRate) ** -monthCount;
  const monthlyPayment =
    discountedShare === 0
      ? loanAmount / monthCount
      : (loanAmount * monthlyRate) / discountedShare;
  return {
    downPayment,
    loanAmount,
    monthlyPayment: Math.round(monthlyPayment),
  };
}
