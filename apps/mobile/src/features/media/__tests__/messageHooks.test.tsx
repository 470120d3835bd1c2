import { act, renderHook } from '@testing-library/react-native';
import { map } from 'nanostores';

import type { MediaMessage, TransferProgress } from '@/services';

import { useDecryptedFile } from '../hooks/useDecryptedFile';
import { useThumbnailUri } from '../hooks/useThumbnailUri';
import { useTransfer } from '../hooks/useTransfer';

const mockConversation = {
  transfers: { progress: map<Record<string, TransferProgress>>({}) },
  mediaReader: {
    getCachedThumbnailUri: () => undefined,
    readThumbnailUri: ({ id }: MediaMessage) => Promise.resolve(`thumbnail:${id}`),
    openFile: ({ id }: MediaMessage) => Promise.resolve(`file:${id}`),
  },
};

jest.mock('@/shared/hooks', () => ({
  useConversation: () => mockConversation,
  useWriteFailureReporter: () => jest.fn(),
}));

const FIRST_MESSAGE = { id: 'first', status: 'queued' } as MediaMessage;
const SECOND_MESSAGE = { id: 'second', status: 'queued' } as MediaMessage;

const flushPromises = () => act(() => Promise.resolve());

describe('useThumbnailUri', () => {
  it("never returns the previous message's thumbnail to a recycled row", async () => {
    const useRowThumbnail = jest.fn((message: MediaMessage) => useThumbnailUri(message, 0));
    const { rerender } = renderHook(useRowThumbnail, { initialProps: FIRST_MESSAGE });
    await flushPromises();
    useRowThumbnail.mockClear();

    rerender(SECOND_MESSAGE);
    await flushPromises();

    expect(useRowThumbnail).not.toHaveReturnedWith('thumbnail:first');
    expect(useRowThumbnail).toHaveLastReturnedWith('thumbnail:second');
  });
});

describe('useTransfer', () => {
  it("does not render for another message's progress", () => {
    const useRowTransfer = jest.fn(useTransfer);
    renderHook(useRowTransfer, { initialProps: FIRST_MESSAGE });

    act(() =>
      mockConversation.transfers.progress.setKey('second', {
        transferredBytes: 1,
        isStorageFull: false,
      }),
    );

    expect(useRowTransfer).toHaveBeenCalledTimes(1);
  });
});

describe('useDecryptedFile', () => {
  it('does not return the deleted file when a message is opened again', async () => {
    const { result, rerender } = renderHook(useDecryptedFile, { initialProps: FIRST_MESSAGE });
    await flushPromises();
    rerender(null);

    rerender(FIRST_MESSAGE);

    expect(result.current.uri).toBeNull();
    await flushPromises();
  });
});
