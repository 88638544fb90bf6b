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

/** The delay is now this long, so the copies held are ahead of the fan's TV. */
export const delayRaised = createAction('server/delayRaised')

/** The delay is now this short, so the copies held are merely old. */
export const delayLowered = createAction('server/delayLowered')
