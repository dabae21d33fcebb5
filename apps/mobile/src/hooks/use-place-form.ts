import { pointSchema } from '@pulang/shared/contracts/fields'
import { placeFieldsSchema, type Place } from '@pulang/shared/contracts/places'
import type { Point } from '@pulang/shared/geo/distance'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { useZodForm } from './use-zod-form'

/** Parses "3.1412, 101.6865", as a maps app copies it. */
export function parseCoordinates(text: string): Point | null {
  const [, lat, lng] = /^\(?(-?[\d.]+)[, ]+(-?[\d.]+)\)?$/.exec(text.trim()) ?? []
  return pointSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null
}

export function formatCoordinates({ lat, lng }: Point): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(7))).join(', ')
}

const textOrNullSchema = z.string().transform((text) => text.trim() || null)

const placeFormSchema = placeFieldsSchema.omit({ lat: true, lng: true }).extend({
  coordinates: z.string().transform<unknown>(parseCoordinates).pipe(pointSchema),
  phone: textOrNullSchema.pipe(placeFieldsSchema.shape.phone),
  hours: textOrNullSchema.pipe(placeFieldsSchema.shape.hours),
})

type PlaceFormInput = z.input<typeof placeFormSchema>
export type PlaceFormOutput = z.output<typeof placeFormSchema>
export type PlaceFormState = UseFormReturn<PlaceFormInput, unknown, PlaceFormOutput>

export function usePlaceForm(place: Place | undefined): PlaceFormState {
  return useZodForm<PlaceFormInput, PlaceFormOutput>(placeFormSchema, {
    type: place?.type ?? 'vet',
    name: place?.name ?? '',
    coordinates: place ? formatCoordinates(place) : '',
    address: place?.address ?? '',
    city: place?.city ?? '',
    state: place?.state,
    phone: place?.phone ?? '',
    hours: place?.hours ?? '',
    services: place?.services ?? [],
  })
}
