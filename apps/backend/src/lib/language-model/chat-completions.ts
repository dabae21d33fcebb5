import axios from 'axios'
import { z } from 'zod'
import type { LanguageModel } from '../../gateways/language-model'
import { ApiError } from '../api-error'

const MAX_REPLY_TOKENS = 1024
const MAX_RESPONSE_BYTES = 256 * 1024
const TEMPERATURE = 0.4

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
})
const completionSchema = z.object({ choices: z.array(choiceSchema) })

interface ChatCompletionsOptions {
  /** The address below which `/chat/completions` is served, usually ending in `/v1`. */
  baseUrl: string
  model?: string
  apiKey?: string
}

/** An adapter for any server that implements the chat-completions protocol. */
export function createChatCompletionsModel(options: ChatCompletionsOptions): LanguageModel {
  const client = axios.create({
    baseURL: options.baseUrl,
    headers: options.apiKey ? { Authorization: `Bearer ${options.apiKey}` } : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
    proxy: false,
  })

  return {
    engineNames: { en: 'AI language model', ms: 'Model bahasa AI', zh: 'AI 语言模型' },

    async generateReply({ task, instructions, input, replyJsonSchema }, signal) {
      const body = {
        model: options.model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: task, schema: replyJsonSchema },
        },
        max_tokens: MAX_REPLY_TOKENS,
        temperature: TEMPERATURE,
        // Reasoning tokens count towards max_tokens and would truncate the reply.
        reasoning_effort: 'none',
      }
      const response = await client.post<unknown>('/chat/completions', body, { signal })
      const choice = completionSchema.safeParse(response.data).data?.choices[0]
      if (choice?.finish_reason === 'length') throw new ApiError('AI_REPLY_TRUNCATED')
      if (!choice?.message.content) throw new ApiError('AI_REPLY_INVALID')
      return choice.message.content
    },
  }
}
