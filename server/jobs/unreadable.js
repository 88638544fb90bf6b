/** Keeps `/health` in step with the games that a reply listed but that could not be read. */
export function reportUnreadable(faults, subject, [first]) {
  if (first) faults.of('games').report(subject, `in ${first.id}, ${first.reason}`)
  else faults.of('games').clear(subject)
}
