export const directory = {}

export const directoryErrors = {}
