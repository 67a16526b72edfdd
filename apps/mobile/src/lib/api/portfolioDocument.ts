import type { HttpClient } from './client';

// With 20 projects the document takes several megabytes, which a weak signal delivers slowly.
const DOWNLOAD_TIMEOUT_MS = 300_000;

/** `onProgress` receives the downloaded fraction, from 0 to 1. */
type DownloadOptions = { onProgress(fraction: number): void; signal: AbortSignal };

export async function fetchPortfolioHtml(
  api: HttpClient,
  projectIds: string[],
  { onProgress, signal }: DownloadOptions,
): Promise<string> {
  const response = await api.get<string>('/me/portfolio.html', {
    params: { projectIds: projectIds.join(',') },
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
    onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
