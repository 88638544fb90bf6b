import chances from './chances'
import common from './common'
import delay from './delay'
import games from './games'
import guide from './guide'
import lists from './lists'
import myPlayers from './myPlayers'
import player from './player'
import settings from './settings'
import sheets from './sheets'
import shots from './shots'

export default {
  ...chances,
  ...common,
  ...delay,
  ...games,
  ...guide,
  ...lists,
  ...myPlayers,
  ...player,
  ...settings,
  ...sheets,
  ...shots,
}
