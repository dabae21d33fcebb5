export const KUALA_LUMPUR = { lat: 3.1412, lng: 101.68653 }
export const PETALING_JAYA = { lat: 3.10726, lng: 101.60671 }
export const GEORGE_TOWN = { lat: 5.41123, lng: 100.33543 }
export const SINGAPORE = { lat: 1.3521, lng: 103.8198 }
