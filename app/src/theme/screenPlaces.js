export const screenPlaces = {}
