export const learnErrors = {} as const
