import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import express, { type RequestHandler } from 'express'
import multer from 'multer'
import { ApiError } from '../lib/api-error'

// Every content type is read as JSON; otherwise a mislabelled body would be silently ignored.
const parseJson = express.json({ limit: '256kb', type: () => true })

export const parseForm = express.urlencoded({ limit: '16kb', parameterLimit: 30 })

function createUploadParser(maxBytes: number): RequestHandler {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 16_384 }
  const parseMultipart = multer({ limits, defParamCharset: 'utf8' }).single('file')

  return (request, response, next) => {
    void parseMultipart(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        next(new ApiError('PAYLOAD_TOO_LARGE', { message: `file exceeds ${maxBytes} bytes.` }))
      } else if (error || !request.file) {
        next(new ApiError('VALIDATION_FAILED', { fields: { file: 'Expected one multipart file' } }))
      } else {
        next()
      }
    })
  }
}

export function createBodyParsers(endpoint: Endpoint): RequestHandler[] {
  if (endpoint.upload) return [createUploadParser(endpoint.upload.maxBytes)]
  return endpoint.body ? [parseJson] : []
}
