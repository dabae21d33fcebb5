import { FIRST_AID_PICTURES, listFirstAidGuides } from '../first-aid'

test('every first-aid guide ships with its picture', () => {
  const pictureNames = listFirstAidGuides('en').map(({ picture }) => picture)
  expect(Object.keys(FIRST_AID_PICTURES).sort()).toEqual(pictureNames.sort())
})
