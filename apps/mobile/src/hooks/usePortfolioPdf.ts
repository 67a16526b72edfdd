import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import * as Sharing from 'expo-sharing';
import { fetchPortfolioHtml } from '../lib/api/portfolioDocument';
import { buildDownloadName } from '../lib/downloadNames';
import { getErrorMessage } from '../lib/errors';
import { printToPdf, type PaperSize } from '../lib/pdfPrinting';
import { portfolioKeys } from '../lib/queryKeys/portfolio';
import { useAdapters } from '../state/AdaptersContext';
import { useSession } from '../state/SessionContext';
import { useOwnProfile } from './useAccount';

type PdfRequest = { projectIds: string[]; paperSize: PaperSize };

type PortfolioPdf = {
  /** Downloads the document, converts it and shows the system's share sheet. Unmounting cancels it. */
  sharePdf(request: PdfRequest): void;
  /** The downloaded fraction, or null while no PDF is being made. */
  progress: number | null;
  errorMessage: string | null;
};

export function usePortfolioPdf(): PortfolioPdf {
  const { fileStorage } = useAdapters();
  const { api, userId, queryClient } = useSession();
  const { displayName } = useOwnProfile();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => (): void => controllerRef.current?.abort(), []);

  const sharing = useMutation({
    async mutationFn({ projectIds, paperSize }: PdfRequest) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      const html = await fetchPortfolioHtml(api, projectIds, { onProgress: setProgress, signal });
      const pdfUri = await printToPdf(html, paperSize);
      if (signal.aborted) return;

      const storedName = buildDownloadName(userId, 'portfolio', `${displayName} - Portfolio.pdf`);
      await fileStorage.moveFile(pdfUri, storedName);
      await Sharing.shareAsync(fileStorage.getFileUri(storedName), { mimeType: 'application/pdf' });
    },
    // A 404 means that a listed project was deleted on another phone.
    onError: () => void queryClient.invalidateQueries({ queryKey: portfolioKeys.allOwnProjects }),
  });

  return {
    sharePdf: sharing.mutate,
    progress: sharing.isPending ? progress : null,
    errorMessage: sharing.error && getErrorMessage(sharing.error),
  };
}
