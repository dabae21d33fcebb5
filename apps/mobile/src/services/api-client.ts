import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResult,
  type RequestParts,
} from '@pulang/shared/contracts/endpoint'
import type { ErrorResponse } from '@pulang/shared/errors/codes'
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios'
import { RequestError } from '@/lib/request-error'
import { getServerUrl } from '@/lib/server-url'
import { useSessionStore } from '@/store/session-store'
import { appendFile, type LocalFile } from './form-file'
import { expireSession } from './session'

const REQUEST_TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 120_000

type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>

/** Sends an authenticated request and returns the response body. Rejects with a RequestError. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  token = useSessionStore.getState().token,
): Promise<Body> {
  try {
    const response = await axios<Body>({
      baseURL: getServerUrl(),
      ...config,
      timeout: config.timeout ?? REQUEST_TIMEOUT_MS,
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    })
    return response.data
  } catch (error) {
    if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error
    if (!error.response?.status) throw new RequestError('NETWORK')
    const { status, data } = error.response
    if (status === 401 && token) await expireSession(token)
    throw new RequestError(data?.error?.code ?? 'INTERNAL', status, data?.error?.fields)
  }
}

/** Like `sendRequest`, for a response in the API's `{data}` envelope. */
export async function requestEnvelope<Data>(
  config: AxiosRequestConfig,
  token?: string | null,
): Promise<{ data: Data }> {
  const body = await sendRequest<{ data: Data } | null>(config, token)
  // A captive portal answers with status 200 and a page of its own.
  if (body?.data === undefined) throw new RequestError('NETWORK')
  return body
}

async function requestEndpoint<E extends Endpoint>(
  endpoint: E,
  input: RequestParts,
  config: AxiosRequestConfig,
): Promise<EndpointResult<E>> {
  const body = await requestEnvelope({
    method: endpoint.method,
    url: buildRequestPath(endpoint, input),
    data: input.body,
    ...config,
  })
  return (endpoint.page ? body : body.data) as EndpointResult<E>
}

export function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: RequestOptions = {},
): Promise<EndpointResult<E>> {
  return requestEndpoint(endpoint, input, options)
}

export async function uploadFile<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & RequestParts,
  file: LocalFile,
  options: RequestOptions = {},
): Promise<EndpointResult<E>> {
  const form = new FormData()
  for (const [name, value] of Object.entries(input.body ?? {})) {
    if (value !== undefined) form.append(name, String(value))
  }
  await appendFile(form, file)
  return requestEndpoint(endpoint, input, {
    data: form,
    // Android rejects a form body that has axios's default content type.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    ...options,
  })
}
