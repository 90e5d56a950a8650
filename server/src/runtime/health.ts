import { z } from 'zod'
import type { Health } from './context'

export const sourceHealthSchema = z.object({
  lastSuccessAt: z.iso.datetime().nullable(),
  error: z
    .string()
    .nullable()
    .describe('Why the latest attempt failed; null if it succeeded'),
})

type SourceHealth = z.infer<typeof sourceHealthSchema>

export class HealthRecord implements Health {
  isLeader = false
  readonly sources: Record<string, SourceHealth> = {}

  succeeded(source: string): void {
    const lastSuccessAt = new Date().toISOString()
    this.sources[source] = { lastSuccessAt, error: null }
  }

  failed(source: string, reason: string): void {
    const lastSuccessAt = this.sources[source]?.lastSuccessAt ?? null
    this.sources[source] = { lastSuccessAt, error: reason }
  }
}
