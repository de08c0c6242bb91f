import readExcelFile from "read-excel-file/node";
import { getErrorMessage } from "../../infra/getErrorMessage.ts";
import { CommandError } from "../errors.ts";
import type { Cell } from "../values/text.ts";
import type { Sheet } from "./sheet.ts";

export async function parseXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readExcelFile(bytes).catch((error: unknown) => {
    throw new CommandError(
      `Not a readable XLSX workbook (${getErrorMessage(error)}): save it as .xlsx, without a password`,
    );
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((values, index) => ({
      line: index + 1,
      cells: values.map(convertToCell),
    })),
  }));
}

function convertToCell(value: Cell | boolean | null): Cell | null {
  return typeof value === "boolean" ? String(value) : value;
}
