export const importErrors = {
  TABLE_TOO_LARGE: { status: 413, message: 'The workbook exceeds 50 MB when decompressed.' },
  TABLE_TOO_MANY_ROWS: { status: 413, message: 'A file can hold at most 5,000 animals.' },
  TABLE_UNREADABLE: {
    status: 415,
    message: 'The file is not CSV or .xlsx. Save it in one of these formats, without a password.',
  },
  TABLE_EMPTY: { status: 422, message: 'The file has no rows below a header row.' },
  TABLE_MISPLACED_QUOTE: { status: 422, message: 'A quoted cell is not closed.' },
  TABLE_COLUMNS_MISSING: { status: 422, message: 'The file lacks a required column.' },
} as const
