const FRAME_COLUMN_OFFSETS = [160, 290, 420, 550, 680];
const FRAME_LEVEL_OFFSETS = [280, 380, 480];

/** Returns PDF operators that draw a timber frame elevation above a title block. */
function buildPageContent(title: string, caption: string): string {
  return [
    '0.08 0.23 0.4 RG 1.5 w 30 30 782 535 re 30 30 782 80 re 110 180 m 742 180 l S',
    '0.95 0.64 0.23 rg',
    ...FRAME_COLUMN_OFFSETS.map((x) => `${x} 180 12 300 re B`),
    ...FRAME_LEVEL_OFFSETS.map((y) => `148 ${y} 556 14 re B`),
    `0.08 0.23 0.4 rg BT /F1 22 Tf 50 74 Td (${title}) Tj /F1 12 Tf 0 -24 Td (${caption}) Tj ET`,
  ].join('\n');
}

/** Renders a one-page A4 drawing. `title` and `caption` must be ASCII without parentheses or backslashes. */
export function renderDrawingPdf(title: string, caption: string): Buffer {
  const content = buildPageContent(title, caption);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 842 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'ascii');
}
