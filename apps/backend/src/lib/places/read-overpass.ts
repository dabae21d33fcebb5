import type { Point } from '@pulang/shared/geo/distance'
import { OSM_SOURCE_PREFIX, type KnownService, type PlaceType } from '@pulang/shared/rules/places'
import { z } from 'zod'
import { cleanCell } from '../tables/sheet'
import { buildEntryLabel, buildSourceEntry, type SourceEntry } from './source-entry'

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() })
type Coordinates = z.output<typeof coordinatesSchema>

// A malformed coordinate or tag invalidates one element, not the whole file.
const elementSchema = z.object({
  type: z.string(),
  id: z.number(),
  lat: z.number().optional().catch(undefined),
  lon: z.number().optional().catch(undefined),
  center: coordinatesSchema.optional(),
  geometry: z.array(coordinatesSchema.nullable()).optional(),
  nodes: z.array(z.number()).optional(),
  tags: z
    .record(
      z.string(),
      z
        .string()
        .transform((text) => cleanCell(text).replace(/\s+/g, ' '))
        .catch(''),
    )
    .optional(),
})
type Element = z.output<typeof elementSchema>
type Tags = NonNullable<Element['tags']>

const responseSchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() })

const NAME_KEYS = ['name', 'name:ms', 'name:en', 'name:zh', 'brand']

const SERVICE_TAGS: [service: KnownService, key: string][] = [
  ['emergency', 'emergency'],
  ['boarding', 'animal_boarding'],
  ['grooming', 'grooming'],
  ['delivery', 'delivery'],
]

function getPlaceType({ amenity, healthcare, shop }: Tags): PlaceType | undefined {
  if (amenity === 'veterinary' || healthcare === 'veterinary') return 'vet'
  return shop === 'pet' || shop === 'pet_grooming' ? 'store' : undefined
}

function listServices(tags: Tags): KnownService[] {
  const impliedTags: Tags = tags.shop === 'pet_grooming' ? { ...tags, grooming: 'yes' } : tags
  return SERVICE_TAGS.filter(([, key]) => (impliedTags[key] ?? 'no') !== 'no').map(
    ([service]) => service,
  )
}

function buildAddress(tags: Tags): string {
  const joinParts = (keys: string[], separator: string): string =>
    keys.flatMap((key) => tags[`addr:${key}`] || []).join(separator)
  const street = joinParts(['unit', 'housenumber', 'housename', 'street', 'suburb'], ', ')
  const town = joinParts(['postcode', 'city'], ' ')
  return tags['addr:full'] ?? [street, town].filter(Boolean).join(', ')
}

/** A way has a `center` after `out center`, a `geometry` after `out geom`, or else only node ids. */
function locateElement(element: Element, nodesById: Map<number, Element>): Point | undefined {
  const outline = element.geometry ?? [...new Set(element.nodes)].map((id) => nodesById.get(id))
  const sources = element.type === 'node' || element.center ? [element.center ?? element] : outline
  const points = sources.flatMap((source) => coordinatesSchema.safeParse(source).data ?? [])
  const computeMean = (axis: keyof Coordinates): number =>
    Number((points.reduce((sum, point) => sum + point[axis], 0) / points.length).toFixed(7))
  return points.length > 0 ? { lat: computeMean('lat'), lng: computeMean('lon') } : undefined
}

function readElement(element: Element, tags: Tags, nodesById: Map<number, Element>): SourceEntry {
  const elementPath = `${element.type}/${element.id}`
  const name = NAME_KEYS.map((key) => tags[key]).find(Boolean) ?? ''
  const label = buildEntryLabel(elementPath, name)
  const type = getPlaceType(tags)
  if (!type) return { label, skipReason: 'not tagged as a vet or a pet store' }
  const point = locateElement(element, nodesById)
  if (!point) return { label, skipReason: 'no coordinates; end the query with "out center"' }

  return buildSourceEntry(label, {
    ...point,
    type,
    sourceRef: `${OSM_SOURCE_PREFIX}${elementPath}`,
    name,
    address: buildAddress(tags),
    city: tags['addr:city'] ?? '',
    state: tags['addr:state'] ?? '',
    phone: tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'] ?? tags.mobile ?? '',
    hours: tags.opening_hours ?? '',
    services: listServices(tags),
  })
}

function parseResponse(text: string): z.output<typeof responseSchema> {
  try {
    return responseSchema.parse(JSON.parse(text))
  } catch (error) {
    const [issue] = error instanceof z.ZodError ? error.issues : []
    const detail = issue ? `${issue.path.join('.')}: ${issue.message}` : String(error)
    throw new Error(`The file is not valid Overpass JSON (${detail}).`, { cause: error })
  }
}

/** Elements without tags only give ways their coordinates, so they yield no entry. */
export function readOverpass(text: string): SourceEntry[] {
  const { elements, remark } = parseResponse(text)
  if (remark?.includes('error')) {
    throw new Error(`The Overpass query did not finish (${remark}). Run it again.`)
  }
  const nodes = elements.filter(({ type }) => type === 'node')
  const nodesById = new Map(nodes.map((node) => [node.id, node]))
  return elements.flatMap((element) =>
    element.tags ? readElement(element, element.tags, nodesById) : [],
  )
}
