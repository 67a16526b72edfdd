import { QueryObserver } from '@tanstack/react-query';
import { openQueryCache } from '../../src/lib/queryCache';

describe('openQueryCache', () => {
  it('discards the response to a first fetch that was invalidated in flight', async () => {
    const { queryClient, close } = await openQueryCache('1');
    close();
    const queryKey = ['feed'];
    const queryFn = jest.fn().mockResolvedValueOnce('stale').mockResolvedValueOnce('fresh');
    const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

    await queryClient.invalidateQueries({ queryKey });

    unsubscribe();
    expect(queryClient.getQueryData(queryKey)).toBe('fresh');
  });
});
