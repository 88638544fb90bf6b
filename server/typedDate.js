import { z } from 'zod'

const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/

function toIsoDate(text) {
  const [, year, ...rest] = YEAR_FIRST.exec(text.trim()) ?? []
  if (!year) return text
  return [year, ...rest.filter(Boolean).map((part) => part.padStart(2, '0'))].join('-')
}

/** A date as people type it. The year comes first, since 01/02 is two different days. */
export const typedDate = z
  .string()
  .transform(toIsoDate)
  .pipe(z.iso.date('must be a real date with the year first, such as 2024-01-13'))
