import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ProjectDetail } from '@tiebeam/contracts';
import { ASSET_DIRECTORY, FONT_DIRECTORY } from '../directories';
import { buildDataUrl } from '../lib/printImages';
import type { PortfolioDocument } from '../services/portfolioDocument';
import { renderTemplate } from './templateEngine';

// How many lines of LINE_LENGTH characters fit under each photo layout on US Letter, the shorter paper.
const LINE_LENGTH = 70;
const HERO_LINE_COUNT = 13;
const MOSAIC_LINE_COUNT = 30;
const MAX_SHORT_HEADING_LENGTH = 45;
const DOUBLE_WIDTH_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;

/** Returns the font package's stylesheet with each font file embedded. */
function readFontStylesheet(): string {
  return readFileSync(path.join(FONT_DIRECTORY, '../wght.css'), 'utf8').replace(
    /\.\/files\/([\w.-]+)/g,
    (_match, fileName: string) => buildDataUrl('font/woff2', readFileSync(path.join(FONT_DIRECTORY, fileName))),
  );
}

const STYLESHEET = [
  readFontStylesheet(),
  readFileSync(path.join(ASSET_DIRECTORY, 'card.css'), 'utf8'),
  readFileSync(path.join(ASSET_DIRECTORY, 'portfolio.css'), 'utf8'),
].join('\n');

function estimateLineCount({ title, description, contributors }: ProjectDetail): number {
  let lineCount = 0;
  for (const paragraph of `${title}\n${description}`.split('\n')) {
    const doubleWidthCount = paragraph.match(DOUBLE_WIDTH_CHARACTER)?.length ?? 0;
    lineCount += Math.max(1, Math.ceil((paragraph.length + doubleWidthCount) / LINE_LENGTH));
  }
  // The team has a heading, and two lines for each row of two contributors.
  return contributors.length > 0 ? lineCount + 2 + 2 * Math.ceil(contributors.length / 2) : lineCount;
}

/** Returns the layout with the largest photos that keeps the project on one page. */
function choosePhotoLayout(project: ProjectDetail): 'hero' | 'mosaic' | 'strip' {
  const lineCount = estimateLineCount(project);
  if (lineCount <= HERO_LINE_COUNT) return 'hero';
  return lineCount <= MOSAIC_LINE_COUNT ? 'mosaic' : 'strip';
}

function getHeadingClass(heading: string): string {
  return heading.length > MAX_SHORT_HEADING_LENGTH ? 'long-heading' : '';
}

export function renderPortfolioDocument(document: PortfolioDocument): string {
  return renderTemplate('portfolio', {
    ...document,
    getHeadingClass,
    stylesheet: STYLESHEET,
    month: document.createdAt.toLocaleDateString('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' }),
    projects: document.projects.map((project) => ({
      ...project,
      photoLayout: choosePhotoLayout(project),
    })),
  });
}
