import type { EndpointInput } from '@pulang/shared/contracts/endpoint'
import { placesApi, type Place, type PlacePinsQuery } from '@pulang/shared/contracts/places'
import type { StateName } from '@pulang/shared/geo/states'
import { useNavigation } from '@react-navigation/native'
import { buildQueryKey, queryClient } from '@/services/query-client'
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from './use-api'

export const PLACE_READ_ENDPOINTS = [
  placesApi.listPlaces,
  placesApi.listPlacePins,
  placesApi.getPlace,
]

export function usePlaces(
  query: EndpointInput<typeof placesApi.listPlaces>['query'],
): PagedQuery<Place> {
  return useApiPages(placesApi.listPlaces, { query }, { keepsPreviousData: true })
}

export function usePlacePins(query: PlacePinsQuery): ApiQuery<typeof placesApi.listPlacePins> {
  return useApiQuery(placesApi.listPlacePins, { query }, { keepsPreviousData: true })
}

export function usePlace(id: string): ApiQuery<typeof placesApi.getPlace> {
  return useApiQuery(placesApi.getPlace, { params: { id } })
}

/** Always asks the server, however recent the cached place is. */
export function useLatestPlace(id: string): ApiQuery<typeof placesApi.getPlace> {
  return useApiQuery(placesApi.getPlace, { params: { id } }, { staleTime: 0 })
}

function cachePlace(place: Place): void {
  const queryKey = buildQueryKey(placesApi.getPlace, { params: { id: place.id } })
  queryClient.setQueryData(queryKey, place, { updatedAt: 0 })
}

/** A list item is a whole place, so its detail opens at once, even offline. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation()
  return (place) => {
    cachePlace(place)
    navigation.navigate('PlaceDetail', { id: place.id })
  }
}

export function useHoursPreview(
  hours: string,
  state: StateName,
): ApiQuery<typeof placesApi.previewHours> {
  const options = { enabled: hours !== '', keepsPreviousData: true }
  return useApiQuery(placesApi.previewHours, { query: { hours, state } }, options)
}
