export const learn = {}

export const learnErrors = {}
