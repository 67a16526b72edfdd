import { buffer as readStream } from 'node:stream/consumers';
import { LIMITS, type Profile, type ProjectDetail, type Recommendation } from '@tiebeam/contracts';
import { toString as renderQrCode } from 'qrcode';
import { listPrintableProjects } from '../db/projects';
import { createNotFoundError, createUnavailableError } from '../lib/errors';
import { encodePrintLogo, encodePrintPhoto } from '../lib/printImages';
import type { MediaStore } from '../types/adapters';
import type { ServerContext } from '../types/context';
import { getOwnProfile } from './profiles';
import { getRecommendationPage } from './recommendations';

const PHOTOS_PER_PROJECT = 3;
// About 165 and 230 pixels per inch at the printed sizes. Wider photos make 20 projects too large for a phone.
const COVER_PHOTO_WIDTH = 1200;
const DETAIL_PHOTO_WIDTH = 600;
const RECOMMENDATION_COUNT = 12;

type PortfolioProject = ProjectDetail & { photoUrls: string[] };

/** Every image URL is a data URL. */
export type PortfolioDocument = {
  profile: Profile;
  logoUrl: string | null;
  qrCodeSvg: string;
  projects: PortfolioProject[];
  recommendations: Recommendation[];
  createdAt: Date;
};

async function readPhoto(mediaStore: MediaStore, key: string): Promise<Buffer> {
  try {
    return await readStream(await mediaStore.readObject(key));
  } catch (error) {
    throw createUnavailableError(error);
  }
}

async function embedPhotos(mediaStore: MediaStore, project: ProjectDetail): Promise<PortfolioProject> {
  const photoUrls = await Promise.all(
    project.photoKeys.slice(0, PHOTOS_PER_PROJECT).map(async (key, index) => {
      const photo = await readPhoto(mediaStore, key);
      return encodePrintPhoto(photo, index === 0 ? COVER_PHOTO_WIDTH : DETAIL_PHOTO_WIDTH);
    }),
  );
  return { ...project, photoUrls };
}

/**
 * Collects the user's projects in the order of `projectIds`. The document goes to people outside the app, so it
 * omits expired credentials, hidden recommendations and the contributors that a signed-out visitor cannot see.
 */
export async function getPortfolioDocument(
  context: ServerContext,
  userId: string,
  projectIds: string[],
): Promise<PortfolioDocument> {
  const { pool, mediaStore, clock } = context;
  const storedProjects = await listPrintableProjects(pool, userId, projectIds);
  if (storedProjects.length < projectIds.length) {
    throw createNotFoundError('One of these projects is no longer available. Choose again.');
  }
  const profile = await getOwnProfile(context, userId);
  const recommendations = await getRecommendationPage(pool, userId, userId, {
    cursor: null,
    limit: LIMITS.maxPageSize,
  });

  // One project at a time, which bounds the request's memory.
  const projects: PortfolioProject[] = [];
  for (const project of storedProjects) projects.push(await embedPhotos(mediaStore, project));

  const { logoKey } = profile.card;
  return {
    profile: { ...profile, credentials: profile.credentials.filter((credential) => !credential.isExpired) },
    logoUrl: logoKey ? await encodePrintLogo(await readPhoto(mediaStore, logoKey)) : null,
    qrCodeSvg: await renderQrCode(profile.publicUrl, { type: 'svg' }),
    projects,
    recommendations: recommendations.items.filter(({ hidden }) => !hidden).slice(0, RECOMMENDATION_COUNT),
    createdAt: clock.getDate(),
  };
}
