import { Router } from 'express'
import type { HealthService } from '../services/health-service'

export function createHealthRouter(health: HealthService): Router {
  return Router()
    .get('/healthz', (_request, response) => {
      response.setHeader('Cache-Control', 'no-store').json({ data: { alive: true } })
    })
    .get('/readyz', async (_request, response) => {
      const checks = await health.checkReadiness()
      response.status(Object.values(checks).every(Boolean) ? 200 : 503)
      response.setHeader('Cache-Control', 'no-store').json({ data: checks })
    })
}
