/** The screens that slide up over a game. */
export const SHEETS = ['Lineup', 'Preview', 'Summary', 'Share']
