/** The screens that slide up over another. */
export const SHEETS = ['Delay', 'Lineup', 'Preview', 'Summary', 'Shots', 'Share', 'ShareMyPlayers']
