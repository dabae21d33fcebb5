export const trustErrors = {
  SELF_FLAG: { status: 403, message: 'You cannot report your own post.' },
  ALREADY_FLAGGED: { status: 409, message: 'You have already reported this.' },
  NOT_VERIFIABLE: { status: 422, message: 'Only a rescuer or a shelter can be verified.' },
  FLAG_LIMIT_REACHED: { status: 429, message: 'Daily report limit reached, try tomorrow.' },
} as const
