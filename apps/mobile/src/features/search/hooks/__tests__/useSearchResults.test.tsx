import { act, renderHook } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';
import { atom } from 'nanostores';

import { useSearchResults } from '../useSearchResults';

const mockConversation = { history: { changeCount: atom(0), searchMessages: jest.fn() } };
const { searchMessages } = mockConversation.history;

jest.mock('@/shared/hooks/useConversation', () => ({ useConversation: () => mockConversation }));

const buildPage = (body: string) => ({ messages: [{ body }], hasMore: false });
const runTimers = () => act(() => jest.runAllTimersAsync());

beforeEach(() => {
  jest.useFakeTimers();
  searchMessages
    .mockReset()
    .mockImplementation((query: string) => Promise.resolve(buildPage(query)));
});

describe('useSearchResults', () => {
  it('ignores a response that arrives after that of a later query', async () => {
    searchMessages.mockReturnValueOnce(delay(5000).then(() => buildPage('stale')));
    const { result, rerender } = renderHook(useSearchResults, { initialProps: 'stale' });

    rerender('latest');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await runTimers();

    expect(result.current.data?.messages).toEqual([{ body: 'latest' }]);
  });

  it.each([
    { previousText: '', expectedStatus: 'loading' },
    { previousText: 'fer', expectedStatus: 'loaded' },
  ])(
    'is $expectedStatus during a search that follows "$previousText"',
    async ({ previousText, expectedStatus }) => {
      const { result, rerender } = renderHook(useSearchResults, { initialProps: previousText });
      await runTimers();
      searchMessages.mockReturnValue(new Promise(noop));

      rerender('ferry');
      await runTimers();

      expect(result.current.status).toBe(expectedStatus);
    },
  );

  it('reports a failed read', async () => {
    searchMessages.mockRejectedValue(new Error('disk I/O error'));

    const { result } = renderHook(() => useSearchResults('ferry'));
    await runTimers();

    expect(result.current.status).toBe('failed');
  });

  it('repeats a failed query on retry', async () => {
    searchMessages.mockRejectedValue(new Error('disk I/O error'));
    const { result } = renderHook(() => useSearchResults('ferry'));
    await runTimers();
    searchMessages.mockResolvedValue(buildPage('ferry'));

    act(() => result.current.retryQuery());
    await runTimers();

    expect(result.current.data?.messages).toEqual([{ body: 'ferry' }]);
  });
});
