import type { Point } from './distance'

/** Capitals serve as state centres: Sarawak's centroid is 347 km from Kuching. GeoNames, CC BY 4.0. */
export const STATE_CAPITALS = {
  Johor: { city: 'Johor Bahru', lat: 1.4655, lng: 103.7578 },
  Kedah: { city: 'Alor Setar', lat: 6.12104, lng: 100.36014 },
  Kelantan: { city: 'Kota Bharu', lat: 6.12361, lng: 102.24333 },
  'Kuala Lumpur': { city: 'Kuala Lumpur', lat: 3.1412, lng: 101.68653 },
  Labuan: { city: 'Labuan', lat: 5.28028, lng: 115.2475 },
  Melaka: { city: 'Melaka', lat: 2.196, lng: 102.2405 },
  'Negeri Sembilan': { city: 'Seremban', lat: 2.7297, lng: 101.9381 },
  Pahang: { city: 'Kuantan', lat: 3.8077, lng: 103.326 },
  Perak: { city: 'Ipoh', lat: 4.5841, lng: 101.0829 },
  Perlis: { city: 'Kangar', lat: 6.4414, lng: 100.19862 },
  'Pulau Pinang': { city: 'George Town', lat: 5.41123, lng: 100.33543 },
  Putrajaya: { city: 'Putrajaya', lat: 2.93527, lng: 101.69112 },
  Sabah: { city: 'Kota Kinabalu', lat: 5.9749, lng: 116.0724 },
  Sarawak: { city: 'Kuching', lat: 1.55, lng: 110.33333 },
  Selangor: { city: 'Shah Alam', lat: 3.08507, lng: 101.53281 },
  Terengganu: { city: 'Kuala Terengganu', lat: 5.3302, lng: 103.1408 },
} as const satisfies Record<string, Point & { city: string }>

export type StateName = keyof typeof STATE_CAPITALS

export const STATE_NAMES = Object.keys(STATE_CAPITALS) as [StateName, ...StateName[]]
