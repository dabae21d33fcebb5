import { deepStrictEqual } from 'node:assert'
import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResult,
  type RequestParts,
} from '@pulang/shared/contracts/endpoint'
import type { ErrorResponse } from '@pulang/shared/errors/codes'

type CallInput<E extends Endpoint> = EndpointInput<E> & { file?: File }
type CallArguments<E extends Endpoint> =
  object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>]

export function encodeBody({
  body,
  file,
}: RequestParts & { file?: File }): FormData | string | undefined {
  if (!file) return JSON.stringify(body)
  const form = new FormData()
  for (const [name, value] of Object.entries(body ?? {})) form.set(name, String(value))
  form.set('file', file)
  return form
}

/** Calls the API over HTTP, for samples, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Returns the raw response, whatever its status. `input` is unchecked, to allow invalid requests. */
  sendRequest(endpoint: Endpoint, input: RequestParts & { file?: File } = {}): Promise<Response> {
    return fetch(`${this.serverUrl}${buildRequestPath(endpoint, input)}`, {
      method: endpoint.method.toUpperCase(),
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
      body: encodeBody(input),
    })
  }

  /** Rejects with an error that has the response's `status`, `code` and `fields`. */
  async call<E extends Endpoint>(
    endpoint: E,
    ...[input]: CallArguments<E>
  ): Promise<EndpointResult<E>> {
    const response = await this.sendRequest(endpoint, input)
    if (!response.ok) {
      const { error } = (await response.json()) as ErrorResponse
      throw Object.assign(new Error(error.message), error, { status: response.status })
    }

    // Parsing strips undeclared keys, so this fails if the server sends more than the contract.
    const json = (await response.json()) as { data: unknown }
    const dataSchema = endpoint.page?.array() ?? endpoint.data
    deepStrictEqual(json.data, dataSchema ? dataSchema.parse(json.data) : null)
    return (endpoint.page ? json : json.data) as EndpointResult<E>
  }
}
