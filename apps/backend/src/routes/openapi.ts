import { API_PREFIX, type Endpoint } from '@pulang/shared/contracts/endpoint'
import { errorResponseSchema } from '@pulang/shared/errors/codes'
import type { RequestHandler } from 'express'
import { z } from 'zod'
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi'

const binarySchema = z.string().meta({ format: 'binary' })

function describeJson(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } }
}

function describeRequest({ body, upload }: Endpoint): ZodOpenApiContentObject | undefined {
  if (!upload) return body && describeJson(body)
  const fileSchema = z.object({ file: binarySchema })
  return { 'multipart/form-data': { schema: body ? fileSchema.and(body) : fileSchema } }
}

function describeResponse({ data, page, download }: Endpoint): ZodOpenApiContentObject {
  if (download) return { [download]: { schema: binarySchema } }
  if (page)
    return describeJson(z.object({ data: z.array(page), nextCursor: z.string().nullable() }))
  if (data instanceof z.ZodArray) return describeJson(z.object({ data, nextCursor: z.null() }))
  return describeJson(z.object({ data: data ?? z.null() }))
}

function describeOperation(endpoint: Endpoint): ZodOpenApiOperationObject {
  const requestContent = describeRequest(endpoint)
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: { path: endpoint.params ?? z.object(), query: endpoint.query ?? z.object() },
    requestBody: requestContent && { content: requestContent },
    responses: {
      [endpoint.status ?? 200]: { description: 'Success', content: describeResponse(endpoint) },
      default: { description: 'Failure', content: describeJson(errorResponseSchema) },
    },
  }
}

function buildDocument(endpoints: Endpoint[]): object {
  const paths: ZodOpenApiPathsObject = {}
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint) }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Pulang API', version: '1' },
    servers: [{ url: API_PREFIX }],
    components: {
      schemas: { ErrorResponse: errorResponseSchema },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  })
}

export function createOpenApiHandler(endpoints: Endpoint[]): RequestHandler {
  let document: object | undefined
  return (_request, response) => {
    document ??= buildDocument(endpoints)
    response.json(document)
  }
}
