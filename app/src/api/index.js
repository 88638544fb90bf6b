export { findBackend } from './address'
export { createClient, createSocket } from './client'
export { createSync } from './sync'
export { SyncContext, useFailure, useResource, useWatch } from './useResource'
