import { localPushGateway } from './PushGateway'

test('the local gateway has no token and delivers nothing', async () => {
  const listener = jest.fn()
  const unsubscribe = localPushGateway.onMessage(listener)
  expect(await localPushGateway.register()).toBeNull()
  unsubscribe()
  expect(listener).not.toHaveBeenCalled()
})
