import { AxiosError, type AxiosResponse } from 'axios';
import { fakeAdapters } from './adapters';
import type { TestUser } from './server';

type Interceptor = (sendRequest: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

const sendHttpRequest = fakeAdapters.httpAdapter.getMockImplementation() as typeof fakeAdapters.httpAdapter;

afterEach(() => void fakeAdapters.httpAdapter.mockImplementation(sendHttpRequest));

export async function createTestPost(author: TestUser, fields: object = {}) {
  return (await author.api.post('/posts', { text: 'Test post', ...fields })).data;
}

export async function fetchFeedPosts(viewer: TestUser) {
  return (await viewer.api.get('/feed')).data.items;
}

function interceptNextRequest(url: string, interceptor: Interceptor) {
  fakeAdapters.httpAdapter.mockImplementation((config) => {
    if (config.url !== url) return sendHttpRequest(config);
    fakeAdapters.httpAdapter.mockImplementation(sendHttpRequest);
    return interceptor(() => sendHttpRequest(config));
  });
}

/** The server handles the app's next request to `url`, but the app gets the response only after `release`. */
export function deferNextResponse(url: string) {
  const deferredResponse = { isReady: false, release: () => {} };
  const releasePromise = new Promise<void>((resolve) => (deferredResponse.release = resolve));
  interceptNextRequest(url, async (sendRequest) => {
    const response = await sendRequest();
    deferredResponse.isReady = true;
    await releasePromise;
    return response;
  });
  return deferredResponse;
}

/** The server handles the app's next request to `url`, but the app gets a network error. */
export function dropNextResponse(url: string) {
  interceptNextRequest(url, async (sendRequest) => {
    await sendRequest();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
}
