export const shopErrors = {} as const
