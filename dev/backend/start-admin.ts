import { API_PORT, environment } from './environment'
import { DEV_DATABASE_URL } from './postgres'

// The operator's CLI, with the development settings as defaults.
environment.DATABASE_URL = DEV_DATABASE_URL
environment.PUBLIC_URL ||= `http://localhost:${API_PORT}`
await import('@pulang/backend/admin')
