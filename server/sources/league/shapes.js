// Pieces that several endpoints share. Schemas hold only the fields that we use.
import { z } from 'zod'

import { clockSeconds } from '#rules'

const POSITIONS = { C: 'C', L: 'LW', R: 'RW', D: 'D', G: 'G' }

export const id = z.int().transform(String)
export const count = z.int().nonnegative()
export const date = z.iso.date()
export const clockTime = z.string().regex(/^\d{1,2}:\d\d$/)
export const localized = z.object({ default: z.string() }).transform((name) => name.default)
export const periodType = z.enum(['REG', 'OT', 'SO'])

/** A field whose odd value costs that field alone. */
export const dispensable = (schema) => schema.optional().catch(undefined)

/** A list whose odd rows are left out. When most are odd the shape has changed, and it is refused. */
export const rowsOf = (row) =>
  z.array(z.unknown()).transform((rows, context) => {
    const results = rows.map((value) => row.safeParse(value))
    const odd = results.filter(({ success }) => !success)
    if (odd.length > rows.length / 2) context.addIssue(odd[0].error.issues[0])
    return results.flatMap(({ data }) => data ?? [])
  })

export const person = z.object({
  firstName: localized,
  lastName: localized,
  sweaterNumber: dispensable(count),
  positionCode: z.enum(Object.keys(POSITIONS)),
})

export const toPlayer = (playerId, { firstName, lastName, sweaterNumber, positionCode }) => ({
  id: playerId,
  firstName: firstName ?? '',
  lastName: lastName ?? '',
  position: POSITIONS[positionCode],
  number: sweaterNumber ?? null,
})

/** When a play happened, as `playTime` takes it. */
export const momentOf = (play) => ({
  period: play.periodDescriptor.number,
  periodSeconds: clockSeconds(play.timeInPeriod),
})

/** Parses, or throws an error that names the first field at fault. */
export function parse(schema, value) {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const [{ path, message }] = result.error.issues
  const field = path.filter((step) => typeof step === 'string').join('.') || 'the reply'
  throw new Error(`${field} is not as expected (${message})`)
}
