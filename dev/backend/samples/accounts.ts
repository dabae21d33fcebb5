import type { Profile } from '@pulang/shared/contracts/account'
import type { Role } from '@pulang/shared/rules/roles'

/** Every person and organisation here is fictional. */
export const SAMPLE_ACCOUNTS = {
  adopter: {
    email: 'adopter@pulang.example',
    role: 'member',
    displayName: 'Daniel Wong',
    listerType: 'individual',
    state: 'Kuala Lumpur',
  },
  rescuer: {
    email: 'rescuer@pulang.example',
    role: 'member',
    displayName: 'Aina Rahman',
    listerType: 'rescuer',
    state: 'Selangor',
  },
  shelter: {
    email: 'shelter@pulang.example',
    role: 'member',
    displayName: 'Teduh Tails Shelter',
    listerType: 'shelter',
    state: 'Pulau Pinang',
  },
  owner: {
    email: 'owner@pulang.example',
    role: 'member',
    displayName: 'Kavitha Nair',
    listerType: 'individual',
    state: 'Johor',
  },
  scammer: {
    email: 'scammer@pulang.example',
    role: 'member',
    displayName: 'Royal Pets Express',
    listerType: 'shelter',
    state: 'Selangor',
  },
  moderator: {
    email: 'moderator@pulang.example',
    role: 'moderator',
    displayName: 'Mei Ling',
    listerType: 'individual',
    state: 'Perak',
  },
  admin: {
    email: 'admin@pulang.example',
    role: 'admin',
    displayName: 'Hafiz Osman',
    listerType: 'individual',
    state: 'Kuala Lumpur',
  },
} satisfies Record<string, Profile & { email: string; role: Role }>

export type SampleAccountName = keyof typeof SAMPLE_ACCOUNTS
