/** What a spreadsheet column can hold. */
export const IMPORT_COLUMNS = [
  'code',
  'name',
  'species',
  'breed',
  'age',
  'birthDate',
  'gender',
  'colours',
  'vaccinated',
  'spayed',
  'state',
  'city',
  'description',
  'quantity',
  'fee',
  'status',
  'photos',
] as const
export type ImportColumn = (typeof IMPORT_COLUMNS)[number]

export const IMPORT_LIMITS = {
  maxFileBytes: 20 * 1024 * 1024,
  maxAnimalCount: 5000,
  maxAnimalCountPerAccount: 50_000,
  maxCodeLength: 60,
  maxFileNameLength: 255,
  maxPhotoCountPerBatch: 1000,
} as const

export const IMPORT_ACTIONS = ['created', 'updated', 'unchanged', 'skipped'] as const
export type ImportAction = (typeof IMPORT_ACTIONS)[number]

export const IMPORT_PROBLEM_CODES = [
  'missing',
  'too_short',
  'shortened',
  'unrecognised',
  'out_of_range',
  'ambiguous',
  'ambiguous_age_unit',
  'ambiguous_date',
  'possible_duplicate',
  'edited_in_app',
  'too_short_to_stay_published',
  'duplicate_code',
  'code_too_long',
  'extra_cells',
  'not_adoptable',
  'still_listed',
  'hidden',
] as const
export type ImportProblemCode = (typeof IMPORT_PROBLEM_CODES)[number]

export const AGE_UNITS = ['months', 'years'] as const
export type AgeUnit = (typeof AGE_UNITS)[number]

export const DATE_ORDERS = ['dmy', 'mdy'] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

/** What to do with a row that has no code and the name of an existing pet. */
export const SAME_NAME_ACTIONS = ['update', 'add'] as const
