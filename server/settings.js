import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { z } from 'zod'

import { VERSION } from './product.js'
import { expandHome } from './typedPath.js'

const number = (rule) => z.coerce.number(rule)
const address = (protocol, error) => z.url({ protocol, error, abort: true })
const withoutLastSlash = (url) => url.replace(/\/+$/, '')
const loginOf = (url) => new URL(url).username + new URL(url).password

// A web address can be shown to fans, in /meta or in an error, so it may hold no secret.
const webAddress = address(/^https?$/, 'must be an http or https address')
  .refine((url) => !loginOf(url), 'must not hold a user name or password')
  .overwrite(withoutLastSlash)

function isPercentEncoded(text) {
  try {
    decodeURIComponent(text)
    return true
  } catch {
    return false
  }
}

const REDIS_RULE =
  'must be a redis:// or rediss:// address, with its password percent-encoded (% is %25)'
const redisAddress = address(/^rediss?$/, REDIS_RULE)
  .overwrite(withoutLastSlash)
  .refine((url) => isPercentEncoded(loginOf(url)), REDIS_RULE)
  .refine(
    (url) => /^(\/\d+)?$/.test(new URL(url).pathname),
    'may end only in a database number, such as /2',
  )

const path = z.string().overwrite(expandHome)
const isWebBuild = (folder) => existsSync(join(folder, 'index.html'))

const PORT_RULE = 'must be a port number, 0 to 65535'
const RATE_RULE = 'must be a number of requests a second, above 0'
const LIMIT_RULE = 'must be a whole number of requests a minute, or 0 for no limit'
const PROXY_RULE = "must be true, false, or a list of the proxies' addresses"

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
  .refine((range) => !range.endsWith('/0'), 'must not cover every address')
const trustProxy = z.union(
  [
    // Trusting every hop would let a client name its own address.
    z.stringbool().transform((isOn) => isOn && ['loopback', 'linklocal', 'uniquelocal']),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  PROXY_RULE,
)

const VARIABLES = {
  PORT: number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: path.optional(),
  LEAGUE_URL: webAddress.default('https://api-web.nhle.com/v1'),
  LEAGUE_RATE: number(RATE_RULE).positive(RATE_RULE).default(0.9),
  PUCKPEDIA_URL: z
    .union([z.literal(''), webAddress], 'must be an http or https address, or empty for no lineups')
    .default('https://depth-charts.puckpedia.com'),
  LATEST_VERSION: z
    .string()
    .transform((version) => version.replace(/^v/i, ''))
    .pipe(z.string().regex(/^\d+\.\d+\.\d+(-[\w.-]+)?$/, 'must be a version such as 1.2.0'))
    .default(VERSION),
  APP_STORE_URL: webAddress.nullable().default(null),
  PLAY_STORE_URL: webAddress.nullable().default(null),
  // An arena's Wi-Fi is one address: 20,000 phones at five requests a minute.
  RATE_LIMIT: number(LIMIT_RULE).int(LIMIT_RULE).min(0, LIMIT_RULE).default(100_000),
  TRUST_PROXY: trustProxy.default(false),
  REDIS_URL: redisAddress.optional(),
  ROLE: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['all', 'reader', 'edge'], 'must be all, reader or edge'))
    .default('all'),
  WEB_DIR: path.refine(isWebBuild, 'must be a folder that holds an index.html').optional(),
}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase())

function readVariable(name, schema, text) {
  // An empty variable counts as unset, but for the one that empty turns off.
  const given = text?.trim() || (name === 'PUCKPEDIA_URL' ? text?.trim() : undefined)
  const result = schema.safeParse(given)
  // The value is never repeated, since it may hold a password.
  if (!result.success) throw new Error(`${name} ${result.error.issues[0].message}.`)
  return result.data
}

/** Settings from environment variables: `LEAGUE_URL` becomes `leagueUrl`. A bad one is named. */
export function readSettings(env) {
  const settings = Object.fromEntries(
    Object.entries(VARIABLES).map(([name, schema]) => [
      camelCase(name),
      readVariable(name, schema, env[name]),
    ]),
  )
  if (settings.role !== 'all' && !settings.redisUrl) {
    throw new Error(`REDIS_URL must be set when ROLE is ${settings.role}.`)
  }
  return settings
}
