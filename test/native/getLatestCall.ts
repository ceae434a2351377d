/** The arguments of the latest call of a mocked function. */
export function getLatestCall<Arguments extends unknown[]>(
  mockedFunction: (...args: Arguments) => unknown,
): Arguments {
  const call =
    jest.isMockFunction(mockedFunction) && mockedFunction.mock.lastCall;
  if (!call) {
    throw new Error('expected a mocked function that has been called');
  }
  return call;
}
