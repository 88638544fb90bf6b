import { Screen, Sections, useSave } from '../../components'
import { t } from '../../i18n'
import { setPreference } from '../../redux'
import { ByTheClock } from './ByTheClock'
import { Dial } from './Dial'

export default function DelayScreen() {
  const save = useSave()
  const setDelay = (seconds) => save(setPreference('delay', seconds))
  return (
    <Screen title={t('delay.title')}>
      <Sections>
        <Dial onChange={setDelay} />
        <ByTheClock onMeasured={setDelay} />
      </Sections>
    </Screen>
  )
}
