export const importErrors = {
  TABLE_TOO_LARGE: {
    status: 413,
    message: 'The file exceeds 100,000 rows, or 50 MB when decompressed.',
  },
  TABLE_TOO_MANY_ROWS: { status: 413, message: 'A file can hold at most 5,000 animals.' },
  TABLE_UNREADABLE: {
    status: 415,
    message: 'The file is not CSV or .xlsx. Save it in one of these formats, without a password.',
  },
  TABLE_EMPTY: { status: 422, message: 'The file has no rows below a header row.' },
  TABLE_MISPLACED_QUOTE: { status: 422, message: 'A quoted cell is not closed.' },
  TABLE_COLUMNS_MISSING: { status: 422, message: 'The file lacks a required column.' },
  IMPORT_LIMIT_REACHED: { status: 422, message: 'An account can hold 50,000 imported animals.' },
  PHOTO_LIMIT_REACHED: { status: 422, message: 'A listing can have at most 10 photos.' },
} as const
