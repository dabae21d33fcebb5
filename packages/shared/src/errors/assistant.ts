export const assistantErrors = {
  NO_PET_FOUND: { status: 422, message: 'No pet found in this photo' },
  SHOWCASE_LIMIT_REACHED: {
    status: 422,
    message: 'An account can have at most 50 showcase profiles.',
  },
  AI_LIMIT_REACHED: { status: 429, message: 'Daily AI limit reached, try tomorrow.' },
  AI_REPLY_INVALID: { status: 502, message: 'The language model returned an unusable reply.' },
  AI_REPLY_TRUNCATED: { status: 502, message: "The language model's reply was cut off." },
  AI_UNAVAILABLE: { status: 503, message: 'The language model is unavailable. Try again shortly.' },
  AI_TIMEOUT: { status: 504, message: 'The language model did not reply in time.' },
} as const
