import { checkAllSources, readSettings } from '../server/index.js'

export async function checkSources() {
  for await (const { source, understood, problems } of checkAllSources(readSettings(process.env))) {
    for (const line of understood) console.log(`ok    ${source}: ${line}`)
    for (const line of problems) console.log(`FAIL  ${source}: ${line}`)
    if (problems.length > 0) process.exitCode = 1
  }
}
