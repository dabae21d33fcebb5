export const trustErrors = {} as const
