import { printToFileAsync } from 'expo-print';

// In points, 72 to the inch.
const PAPER_DIMENSIONS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
// iOS takes the margins from this option, and Android from the document's @page rule.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
const LETTER_PAPER_LOCALE = /-(US|CA|MX)\b/;

export type PaperSize = keyof typeof PAPER_DIMENSIONS;

export function getDefaultPaperSize(): PaperSize {
  return LETTER_PAPER_LOCALE.test(new Intl.DateTimeFormat().resolvedOptions().locale) ? 'letter' : 'a4';
}

/** Returns the URI of a PDF with a random name in the cache directory. */
export async function printToPdf(html: string, paperSize: PaperSize): Promise<string> {
  // Without textZoom, Android's WebView applies the system's text size to the document.
  const { uri } = await printToFileAsync({ html, ...PAPER_DIMENSIONS[paperSize], margins: MARGINS, textZoom: 100 });
  return uri;
}
