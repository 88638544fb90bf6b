export const sum = (values) => values.reduce((total, value) => total + value, 0)

export const mean = (values) => sum(values) / values.length

/** An unknown figure stays null. */
export const roundTo = (decimals, value) =>
  value === null ? null : Math.round(value * 10 ** decimals) / 10 ** decimals
