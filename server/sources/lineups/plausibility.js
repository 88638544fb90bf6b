import { namesakesOf, shareGroup } from './matching.js'

// Real wingers often play the off side: on 29 real charts they outnumbered the rest by up to 3.
const CROSSED_WINGS_LEAD = 5
// One misfit may be a coincidence of surnames, or a winger filling in at centre.
const MISFITS_TO_DOUBT = 2

const count = (places, position, natural) =>
  places.filter((place) => place.position === position && place.player?.position === natural).length

function hasWingersAtCentre(places) {
  const wingers = count(places, 'C', 'LW') + count(places, 'C', 'RW')
  const centres = count(places, 'C', 'C')
  const centresOnOneWing = Math.max(count(places, 'LW', 'C'), count(places, 'RW', 'C'))
  return wingers >= MISFITS_TO_DOUBT && wingers > centres && centresOnOneWing > centres
}

function hasCrossedWings(places) {
  const offSide = count(places, 'LW', 'RW') + count(places, 'RW', 'LW')
  const ownSide = count(places, 'LW', 'LW') + count(places, 'RW', 'RW')
  return offSide - ownSide >= CROSSED_WINGS_LEAD
}

function hasSkatersInGoal(places, players) {
  const misfits = places.filter((place) => {
    const namesakes = namesakesOf(place, players)
    const involvesGoal = [place, ...namesakes].some(({ position }) => position === 'G')
    return involvesGoal && namesakes.length > 0 && !namesakes.some((man) => shareGroup(place, man))
  })
  return misfits.length >= MISFITS_TO_DOUBT
}

/** Why these matched places cannot be the team's lineup, or null if they can. */
export function findImplausibility(places, players) {
  const matched = places.filter(({ player }) => player).length
  if (matched * 2 <= places.length)
    return `only ${matched} of ${places.length} tiles match the roster`
  if (hasSkatersInGoal(places, players)) return 'the columns look shuffled: skaters are in goal'
  if (hasWingersAtCentre(places)) return 'the columns look shuffled: wingers fill the centre'
  if (hasCrossedWings(places)) return 'the columns look shuffled: the wings are crossed'
  return null
}
