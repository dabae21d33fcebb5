export const PLACE_TYPES = ['vet', 'store'] as const
export type PlaceType = (typeof PLACE_TYPES)[number]

/** The services that the app translates. A place may list others, which are shown as written. */
export const KNOWN_SERVICES = [
  'emergency',
  'vaccination',
  'neutering',
  'surgery',
  'dental',
  'exotic_pets',
  'house_calls',
  'boarding',
  'grooming',
  'supplies',
  'delivery',
] as const
export type KnownService = (typeof KNOWN_SERVICES)[number]

export function isKnownService(service: string): service is KnownService {
  return (KNOWN_SERVICES as readonly string[]).includes(service)
}

export const PLACE_LIMITS = {
  maxNameLength: 120,
  maxAddressLength: 300,
  maxCityLength: 60,
  maxPhoneLength: 80,
  maxHoursLength: 255,
  maxServiceCount: 20,
  maxServiceLength: 60,
  maxSourceRefLength: 200,
  maxPinCount: 2000,
} as const

export const OSM_SOURCE_PREFIX = 'osm:'

const PHONE_NUMBER_PATTERN = /\+?\(?\d(?:[ ().-]{0,3}\d){6,14}/g

/** Returns each number in text such as "03-7956 1234 / 012-345 6789 (after hours)". */
export function listPhoneNumbers(phone: string | null): string[] {
  return [...new Set(phone?.match(PHONE_NUMBER_PATTERN))]
}
