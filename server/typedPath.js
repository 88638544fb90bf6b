import { homedir } from 'node:os'

/** A shell expands `~`, but not in quotes, and an env file or a service unit never does. */
export const expandHome = (path) => path.replace(/^~(?=$|[\\/])/, homedir)
