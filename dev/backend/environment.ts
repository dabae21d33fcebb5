import { existsSync } from 'node:fs'

// Variables that are already set take precedence over the file.
if (existsSync('.env')) process.loadEnvFile()

export const environment = process.env
environment.CONTACT_EMAIL ||= 'hello@pulang.example'

export const API_PORT = environment.PORT || '4000'
export const APP_PORT = environment.APP_PORT || '8081'
