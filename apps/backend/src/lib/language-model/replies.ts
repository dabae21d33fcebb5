import {
  publishableDescriptionSchema,
  summaryPointsSchema,
} from '@pulang/shared/contracts/assistant'
import { z } from 'zod'
import { ApiError } from '../api-error'

export const descriptionReplySchema = z.object({ description: publishableDescriptionSchema })
export const summaryReplySchema = z.object({
  summaryPoints: summaryPointsSchema.refine((points) => new Set(points).size === points.length),
})

// The host of a link or email address, or a number as long as a phone or bank account number.
const CONTACT_DETAIL_PATTERN = /(?<=:\/\/|www\.|@)[\w-]+(?:\.[\w-]+)+|\d{9,}/g
const DIGIT_SEPARATOR_PATTERN = /(?<=\d)[ -](?=\d)/g

function normalizeContent(content: unknown): string {
  return JSON.stringify(content).toLowerCase().replace(DIGIT_SEPARATOR_PATTERN, '')
}

function hasInventedContactDetail(reply: unknown, input: object): boolean {
  const inputText = normalizeContent(input)
  const contactDetails = normalizeContent(reply).match(CONTACT_DETAIL_PATTERN) ?? []
  return contactDetails.some((detail) => !inputText.includes(detail))
}

/** Throws AI_REPLY_INVALID unless `replyJson` fits `schema` and adds no contact detail to `input`. */
export function parseReply<Reply>(
  replyJson: string,
  schema: z.ZodType<Reply>,
  input: object,
): Reply {
  let reply: Reply
  try {
    reply = schema.parse(JSON.parse(replyJson))
  } catch {
    throw new ApiError('AI_REPLY_INVALID')
  }
  if (hasInventedContactDetail(reply, input)) throw new ApiError('AI_REPLY_INVALID')
  return reply
}
