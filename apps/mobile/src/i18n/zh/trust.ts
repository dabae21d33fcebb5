export const trust = {}

export const trustErrors = {}
