/** In ascending order of privilege. */
export const ROLES = ['member', 'moderator', 'admin'] as const
export type Role = (typeof ROLES)[number]

export function hasRole(user: { role: Role } | null | undefined, minimumRole: Role): boolean {
  return user ? ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole) : false
}
