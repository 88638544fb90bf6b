// Loaded ahead of a server with `--import`, it sets that process's clock back by CLOCK_BEHIND_MS.
const TrueDate = Date
const now = () => TrueDate.now() - Number(process.env.CLOCK_BEHIND_MS)

globalThis.Date = new Proxy(TrueDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : target[name]),
})
