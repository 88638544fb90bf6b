import { readFileSync } from 'node:fs'

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)))

export const { name: NAME, version: VERSION, description: DESCRIPTION } = manifest

export const USER_AGENT = `${NAME}/${VERSION} (Live Hockey Stats Tracker)`
