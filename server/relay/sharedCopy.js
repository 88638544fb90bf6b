// The reader's replies as Redis holds them: one hash, and a channel that tells of each write.
//
// Every write has a mark, `{ fill, step, isWhole, revision }`. `fill` names one unbroken series of
// writes, which `step` counts, so that a lost write shows with no help from any clock. `isWhole`
// says that every reply has been written in this series, and `revision` is the reader's highest.
import { ReadyReply } from '../replies/readyReply.js'

export const LEASE = 'hockey-shots:v2:lease'
const REPLIES = 'hockey-shots:v2:replies'
// It is a field of the hash, so whatever loses the replies loses their mark too.
const MARK = '.mark'
const SCAN = { COUNT: 200 }

// Unlike keys, channels are common to all of a Redis's databases.
const channelOf = (client) => `hockey-shots:v2:changes:${client.options.database ?? 0}`

const encode = (reply) => (reply ? `${reply.status}${reply.json}` : '')
const decode = (text) =>
  text ? new ReadyReply(Number(text.slice(0, 3)), text.slice(3)) : undefined

// A Redis that cannot store a write still passes it on, which keeps the edges that it has current.
const WRITE = `
  local holder, expectedMark, mark, channel, message = unpack(ARGV, 1, 5)
  if redis.call('GET', KEYS[1]) ~= holder then return 'Redis has lost the lease' end

  local function store()
    if expectedMark ~= '' and redis.call('HGET', KEYS[2], '${MARK}') ~= expectedMark then
      return 'Redis has lost replies'
    end
    local outcome = redis.pcall('HSET', KEYS[2], '${MARK}', mark)
    if type(outcome) == 'table' then return outcome.err end
    for i = 6, #ARGV, 2 do
      if ARGV[i + 1] == '' then redis.call('HDEL', KEYS[2], ARGV[i])
      else redis.call('HSET', KEYS[2], ARGV[i], ARGV[i + 1]) end
    end
  end

  local refusal = store()
  redis.call('PUBLISH', channel, '[' .. tostring(not refusal) .. ',' .. message .. ']')
  return refusal`

/**
 * Stores and announces `replies`, as `[key, reply]` with no reply for one that has gone, if
 * `holder` has the lease. Resolves to null, or to why they were not stored.
 */
export function writeCopy(client, { holder, previousMark, mark, replies, pushes }) {
  const entries = replies.map(([key, reply]) => [key, encode(reply)])
  const marks = [previousMark ? JSON.stringify(previousMark) : '', JSON.stringify(mark)]
  const message = JSON.stringify({ mark, entries, pushes })
  return client.eval(WRITE, {
    keys: [LEASE, REPLIES],
    arguments: [holder, ...marks, channelOf(client), message, ...entries.flat()],
  })
}

/** Makes a function that subscribes a client to the writes. To call it twice does no harm. */
export function writeListener(onWrite) {
  function listener(message) {
    const [isStored, { mark, entries, pushes }] = JSON.parse(message)
    onWrite({ isStored, mark, pushes, replies: entries.map(([key, text]) => [key, decode(text)]) })
  }
  return (client) => client.subscribe(channelOf(client), listener)
}

export const readMark = async (client) => JSON.parse(await client.hGet(REPLIES, MARK))

export const readKeys = async (client) =>
  (await client.hKeys(REPLIES)).filter((key) => key !== MARK)

export async function* readCopy(client) {
  for await (const batch of client.hScanIterator(REPLIES, SCAN)) {
    for (const { field, value } of batch) if (field !== MARK) yield [field, decode(value)]
  }
}
