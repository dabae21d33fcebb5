import { z } from 'zod'

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
})

/** Parses a list of `PACK_ID=URL` pairs into the URLs by pack id. */
function createPackLinksSchema(urlPrefix: string): z.ZodType<Record<string, string>> {
  const urlSchema = z.url({ error: 'Expected PACK_ID=URL' }).startsWith(urlPrefix)
  return listSchema
    .transform((pairs): unknown => Object.fromEntries(pairs.map((pair) => pair.split(/=(.*)/, 2))))
    .pipe(z.record(z.string().min(1), urlSchema))
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: originSchema,
  CONTACT_EMAIL: z.email(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MEDIA_DIR: z.string().default('.data/media'),
  WEB_DIR: z.string().default('apps/mobile/dist/web'),
  GATEWAYS_MODULE: z.string().optional(),
  APP_ORIGINS: listSchema.pipe(z.array(originSchema)),
  EXTRA_REDIRECT_URIS: listSchema.pipe(z.array(z.url())),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema,
  FEED_ALLOWED_ADDRESSES: listSchema.pipe(z.array(addressRangeSchema)),
  TELEGRAM_STICKER_LINKS: createPackLinksSchema('https://t.me/addstickers/'),
  SIGNAL_STICKER_LINKS: createPackLinksSchema('https://signal.art/addstickers/'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(120).default(60),
})

export type Settings = z.output<typeof settingsSchema>

/** Validates the environment. An empty variable counts as unset, as in a blank `.env` line. */
export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value)
  const result = settingsSchema.safeParse(Object.fromEntries(definedEntries))
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`)
  return result.data
}
