import { useSelector } from 'react-redux'
import { Remark, Section, Subheading } from '../../components'
import { t } from '../../i18n'
import { playerInBrief, seasonYears } from '../../i18n/phrases'
import { selectSeason, selectTeam } from '../../redux'
import { FigureRow } from './FigureRow'

export function SeasonCard({ player, stats, playoffs, isGoalie }) {
  const season = useSelector(selectSeason)
  const team = useSelector((state) => selectTeam(state, player?.teamId))

  return (
    <Section title={player ? playerInBrief(player, team) : t('player.title')} teamId={team?.id}>
      {season && (season.isOver || playoffs) && (
        <Subheading>
          {t(season.isOver ? 'player.lastSeason' : 'player.season', { years: seasonYears(season) })}
        </Subheading>
      )}
      <FigureRow stats={stats} isGoalie={isGoalie} testID="season-figures" />
      {playoffs && (
        <>
          <Subheading>{t('player.playoffs')}</Subheading>
          {/* SSLG runs on through the playoffs, so there is only one. */}
          <FigureRow stats={playoffs} isGoalie={isGoalie} without="sslg" testID="playoff-figures" />
        </>
      )}
      {!stats.isComplete && <Remark>{t('player.incomplete')}</Remark>}
    </Section>
  )
}
