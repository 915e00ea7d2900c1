import {http} from '../src/api/http';
import {pushRegistry, registerThisPhone} from '../src/session/push';

const put = jest.spyOn(http, 'put').mockResolvedValue({});
const remove = jest
  .spyOn(http, 'delete')
  .mockRejectedValue(new Error('Offline'));

test('a phone keeps one token until it unregisters, even if the server cannot be told', async () => {
  await registerThisPhone();
  await registerThisPhone();
  await pushRegistry.unregister();
  await pushRegistry.unregister();
  await registerThisPhone();

  const [first, second, third] = put.mock.calls.map(
    ([, body]: any) => body.token,
  );
  expect(second).toBe(first);
  expect(remove.mock.calls).toMatchObject([
    ['/account/push-token', {data: {token: first}}],
  ]);
  expect(third).not.toBe(first);
});
