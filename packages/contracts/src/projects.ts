import { z } from 'zod';
import { clientIdSchema, idSchema, optionalYearSchema } from './common';
import type { Contributor } from './contributors';
import type { UserSummary } from './display';
import { LIMITS } from './limits';
import { mediaKeySchema, type Photo } from './media';
import { createLineSchema, createOptionalTextSchema, createTextSchema } from './text';

const MISSING_PHOTO_ERROR = 'Add at least one photo.';

export const projectFieldsSchema = z.object({
  title: createLineSchema(LIMITS.titleLength).min(1, 'Enter a title.'),
  role: createOptionalTextSchema(createLineSchema(LIMITS.nameLength)),
  type: createOptionalTextSchema(createLineSchema(LIMITS.nameLength)),
  location: createOptionalTextSchema(createLineSchema(LIMITS.nameLength)),
  year: optionalYearSchema,
  description: createOptionalTextSchema(createTextSchema(LIMITS.descriptionLength)),
});

/** The editor applies this to its draft photos before upload, and the server to their media keys. */
export function createProjectPhotosSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodArray<z.ZodType<Item>> {
  return z
    .array(itemSchema, MISSING_PHOTO_ERROR)
    .min(1, MISSING_PHOTO_ERROR)
    .max(LIMITS.projectPhotoCount, `Add up to ${LIMITS.projectPhotoCount} photos.`);
}

export const projectInputSchema = projectFieldsSchema.extend({
  photoKeys: createProjectPhotosSchema(mediaKeySchema),
  clientId: clientIdSchema,
});
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const projectOrderSchema = z.object({
  projectIds: z.array(idSchema, 'projectIds must be a list of project ids.').max(LIMITS.projectCount),
});

const PORTFOLIO_SELECTION_ERROR = `Choose 1 to ${LIMITS.portfolioProjectCount} projects.`;

/** `projectIds` is comma-separated, in the order of the document's pages. A repeated id counts once. */
export const portfolioQuerySchema = z.object({
  projectIds: z
    .string(PORTFOLIO_SELECTION_ERROR)
    .transform((list) => [...new Set(list.split(/[,\s]+/).filter(Boolean))])
    .pipe(
      z.array(idSchema).min(1, PORTFOLIO_SELECTION_ERROR).max(LIMITS.portfolioProjectCount, PORTFOLIO_SELECTION_ERROR),
    ),
});

export type Project = {
  id: string;
  ownerId: string;
  title: string;
  role: string;
  type: string;
  location: string;
  year: number | null;
  description: string;
  /** The first key is the cover. */
  photoKeys: [string, ...string[]];
  position: number;
  createdAt: string;
  updatedAt: string;
};

export type ProjectDetail = Project & { owner: UserSummary; photos: Photo[]; contributors: Contributor[] };
