import { z } from 'zod'

import { VERSION } from './product.js'

const number = (rule) => z.coerce.number(rule)
const address = (protocol, rule) =>
  z.url({ protocol, error: rule }).transform((url) => url.replace(/\/+$/, ''))
const webAddress = address(/^https?$/, 'must be an http or https address')

const PORT_RULE = 'must be a port number, 0 to 65535'
const RATE_RULE = 'must be a number of requests a second, above 0'
const LIMIT_RULE = 'must be a whole number of requests a minute, or 0 for no limit'
const PROXY_RULE = "must be true, false, or a list of the proxies' addresses"

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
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
  DATA_DIR: z.string().optional(),
  LEAGUE_URL: webAddress.default('https://api-web.nhle.com/v1'),
  LEAGUE_RATE: number(RATE_RULE).positive(RATE_RULE).default(1.5),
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
  REDIS_URL: address(/^rediss?$/, 'must be a redis:// or rediss:// address').optional(),
  ROLE: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['all', 'reader', 'edge'], 'must be all, reader or edge'))
    .default('all'),
  WEB_DIR: z.string().optional(),
}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase())

function readVariable(name, schema, text) {
  // An empty variable counts as unset, but for the one that empty turns off.
  const given = text?.trim() || (name === 'PUCKPEDIA_URL' ? text?.trim() : undefined)
  const result = schema.safeParse(given)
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
