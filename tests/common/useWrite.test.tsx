import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ApiError } from '../../src/api/errors';
import { queryClient } from '../../src/api/queryClient';
import { useWrite } from '../../src/api/useWrite';

function renderWrite(send) {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(() => useWrite({ send }), { wrapper });
  return result;
}

async function collectRequestIds(firstError: ApiError) {
  const send = jest.fn().mockRejectedValueOnce(firstError);
  const write = renderWrite(send);
  await act(() => write.current.run(null));
  await act(() => write.current.run(null));
  return send.mock.calls.map(([, requestId]) => requestId);
}

test.each(['no_response', 'internal_error'] as const)(
  'the request id is kept after %s',
  async (code) => {
    const [firstId, secondId] = await collectRequestIds(new ApiError(code, code));
    expect(secondId).toBe(firstId);
  },
);

test('the request id is replaced after a refusal', async () => {
  const [firstId, secondId] = await collectRequestIds(new ApiError('invalid_input', 'refused'));
  expect(secondId).not.toBe(firstId);
});

test('a double tap sends one request', async () => {
  const send = jest.fn().mockResolvedValue(null);
  const write = renderWrite(send);
  await act(() => Promise.all([write.current.run(null), write.current.run(null)]));
  expect(send).toHaveBeenCalledTimes(1);
});
