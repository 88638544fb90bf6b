// What the API's rows are made of. Schemas describe replies in OpenAPI, and the tests hold
// real replies to them.
import { z } from 'zod'

export const row = z.strictObject
export const id = z.string()
export const count = z.int().nonnegative()
export const date = z.iso.date()
export const time = z.iso.datetime()
export const heat = z.enum(['none', 'heatingUp', 'hot', 'onFire'])
export const svPct = z.number().nullable()
export const named = { playerId: id, name: z.string() }
export const firstTarget = z.int().positive().nullable()
