import { subscribeToUncaughtErrors } from '../../../app/src/device/native/uncaught-errors';

jest.useFakeTimers();

test('reports a fatal error before the default handler terminates the app', () => {
  const [defaultHandler, listener, error] = [jest.fn(), jest.fn(), new Error('fatal')];
  ErrorUtils.setGlobalHandler(defaultHandler);
  subscribeToUncaughtErrors(listener);

  ErrorUtils.reportFatalError(error);
  expect(listener).toHaveBeenCalledWith(error);
  expect(defaultHandler).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
