#!/usr/bin/env node
import { InvalidArgumentError, program } from 'commander'
import { z } from 'zod'

import { DESCRIPTION, NAME, VERSION } from '../server/product.js'
import { typedDate } from '../server/typedDate.js'

// The server is loaded only when it is needed, so that --help answers at once.
const action =
  (module, name) =>
  async (...args) =>
    (await import(module))[name](...args)

const checked = (schema) => (text) => {
  const result = schema.safeParse(text)
  if (!result.success) throw new InvalidArgumentError(`It ${result.error.issues[0].message}.`)
  return result.data
}

const SPEED_RULE = 'must be a number from 0.1 to 1000'
const speed = checked(z.coerce.number(SPEED_RULE).min(0.1, SPEED_RULE).max(1000, SPEED_RULE))

program
  .name(NAME)
  .description(`${DESCRIPTION}.\nSettings are environment variables: see docs/operations.md.`)
  .version(VERSION)
  .showHelpAfterError()

program
  .command('serve', { isDefault: true })
  .description("serve the API and the app on the league's live feed (the default)")
  .action(action('./serve.js', 'serveLive'))

program
  .command('demo')
  .description('serve them on a simulated league, with no network')
  .action(action('./serve.js', 'serveDemo'))

program
  .command('replay')
  .description('serve them on a recorded season, with one night unfolding as today')
  .argument('<folder>', 'a play-by-play folder of .json or .json.gz files, or the folder above it')
  .requiredOption('--date <date>', 'the night to play, such as 2023-11-04', checked(typedDate))
  .option('--speed <times>', 'how many times faster than life', speed, 1)
  .action(action('./serve.js', 'serveReplay'))

program
  .command('check-sources')
  .description('read the league and PuckPedia once, and print what was understood')
  .action(action('./checkSources.js', 'checkSources'))

try {
  await program.parseAsync()
} catch (error) {
  console.error(`${NAME}: ${error.message}`)
  process.exit(1)
}
