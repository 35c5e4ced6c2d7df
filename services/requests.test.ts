import { onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS, sendRequest } from './requests';

jest.useFakeTimers();
afterEach(() => onlineManager.setOnline(true));

test('a request without a response times out', async () => {
  const result = sendRequest(() => new Promise(() => {}));

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ reason: 'timeout' });
});

test('an offline request is rejected without being sent', async () => {
  const request = jest.fn();
  onlineManager.setOnline(false);

  await expect(sendRequest(request)).rejects.toMatchObject({ reason: 'offline' });
  expect(request).not.toHaveBeenCalled();
});

test("a callable function's details become the reason", async () => {
  const error = {
    code: 'functions/resource-exhausted',
    details: { reason: 'rateLimited', retryAfterSec: 90 },
  };

  await expect(sendRequest(() => Promise.reject(error))).rejects.toMatchObject(error.details);
});
