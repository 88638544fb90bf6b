// Actions that more than one slice answers.
import { createAction } from '@reduxjs/toolkit'

/** A reply of `/games?date=`. */
export const dayReceived = createAction('server/dayReceived')

/** A reply of `/games/:id`. */
export const cardReceived = createAction('server/cardReceived')

/** A `game:update`. */
export const cardPushed = createAction('server/cardPushed')

/** The backend has switched between live, demo and replay data, so everything held is void. */
export const sourceChanged = createAction('server/sourceChanged')

/** The copies held are of another delay than this one, and so of another moment. */
export const delayChanged = createAction('server/delayChanged')
