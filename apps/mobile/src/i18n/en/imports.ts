export const imports = {}

export const importErrors = {
  TABLE_TOO_LARGE:
    'This workbook is too big to open. Copy your animals into a new one and try again.',
  TABLE_TOO_MANY_ROWS: 'A file can hold up to 5,000 animals. Split it and import each part.',
  TABLE_UNREADABLE: 'We can’t read this file. Save it as CSV or .xlsx, without a password.',
  TABLE_EMPTY: 'This file has no animals below its column names.',
  TABLE_MISPLACED_QUOTE: 'A quotation mark (") is opened but not closed. Fix it and try again.',
  TABLE_COLUMNS_MISSING: 'Choose which column holds the name or the code.',
}
