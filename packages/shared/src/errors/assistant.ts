export const assistantErrors = {} as const
