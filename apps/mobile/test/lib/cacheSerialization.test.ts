import { dehydrate, QueryClient } from '@tanstack/react-query';
import { serializeCache } from '../../src/lib/cacheSerialization';

const DAY_MS = 24 * 60 * 60 * 1000;

function serializeQueries(queries: { name: string; data: unknown; ageMs?: number }[]) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const { name, data, ageMs = 0 } of queries)
    queryClient.setQueryData([name], data, { updatedAt: Date.now() - ageMs });
  const json = serializeCache({ timestamp: Date.now(), buster: '', clientState: dehydrate(queryClient) });
  const storedQueries: { queryKey: string[]; state: { data: unknown } }[] = JSON.parse(json).clientState.queries;
  return Object.fromEntries(storedQueries.map(({ queryKey, state }) => [queryKey[0], state.data]));
}

describe('serializeCache', () => {
  it("keeps a list's first two pages", () => {
    const dataByName = serializeQueries([{ name: 'list', data: { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] } }]);

    expect(dataByName.list).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
  });

  it('drops the oldest query above 1.5 MB of UTF-8', () => {
    const data = '図'.repeat(300_000);

    expect(
      Object.keys(
        serializeQueries([
          { name: 'older', data, ageMs: 1000 },
          { name: 'newer', data },
        ]),
      ),
    ).toEqual(['newer']);
  });

  it('keeps only the account after 30 days', () => {
    const queries = ['account', 'list'].map((name) => ({ name, data: 1, ageMs: 31 * DAY_MS }));

    expect(Object.keys(serializeQueries(queries))).toEqual(['account']);
  });
});
