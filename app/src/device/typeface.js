/** A phone has a typeface of its own. */
export function installTypeface() {}
