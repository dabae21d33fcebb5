export const myPets = {}
