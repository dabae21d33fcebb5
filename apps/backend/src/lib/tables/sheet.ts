export interface TableRow {
  /** The 1-based row number that a spreadsheet program shows. */
  rowNumber: number
  cells: string[]
}

/** One reading of a file: a worksheet of a workbook, or CSV text split at one delimiter. */
export interface Sheet {
  /** The worksheet's name; null for CSV. */
  name: string | null
  rows: string[][]
}
