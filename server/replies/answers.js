export const found = (body) => ({ status: 200, body })

export const notFound = (message) => ({ status: 404, body: { error: 'Not Found', message } })

export const notYet = (message) => ({
  status: 503,
  body: { error: 'Service Unavailable', message },
})
