import { getAdvisedRole } from '../safety-advice'

test.each([
  ['listing', 'available', false, 'adopter'],
  ['listing', 'available', true, null],
  ['report', 'lost', true, 'petOwner'],
  ['report', 'lost', false, 'finder'],
  ['report', 'found', true, 'finder'],
  ['report', 'found', false, 'petOwner'],
  ['report', 'reunited', true, null],
] as const)(
  'a %s that is %s, with isOwner %s, advises %s',
  (subjectType, status, isOwner, role) => {
    const subject = { status, name: 'Oyen', cover: null }
    expect(getAdvisedRole({ subjectType, subject, isOwner })).toBe(role)
  },
)
