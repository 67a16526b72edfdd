import { z } from 'zod';
import { clientIdSchema, idSchema } from './common';
import type { UserSummary } from './display';
import { LIMITS } from './limits';
import { mediaKeySchema, type Photo } from './media';
import type { Project } from './projects';
import { createOptionalTextSchema, createTextSchema } from './text';

export const postFieldsSchema = z.object({
  text: createOptionalTextSchema(createTextSchema(LIMITS.postLength)).default(''),
  projectId: idSchema.nullable().default(null),
  /** Null publishes to everyone who can view the author's profile. */
  chapterId: idSchema.nullable().default(null),
});

export function hasPostContent(post: { text: string; photoKeys: unknown[]; projectId: string | null }): boolean {
  return post.text.trim() !== '' || post.photoKeys.length > 0 || post.projectId !== null;
}

export const postInputSchema = postFieldsSchema
  .extend({
    photoKeys: z
      .array(mediaKeySchema, 'photoKeys must be a list of media keys.')
      .max(LIMITS.postPhotoCount, `Add up to ${LIMITS.postPhotoCount} photos.`)
      .nullish()
      .transform((photoKeys) => photoKeys ?? []),
    clientId: clientIdSchema,
  })
  .refine(hasPostContent, { path: ['text'], error: 'Write something, add a photo or link a project.' });
export type PostInput = z.infer<typeof postInputSchema>;

/** A linked project, as one viewer may see it. */
export type PostProject =
  | ({ state: 'available'; coverKey: string } & Pick<Project, 'id' | 'title' | 'type' | 'location' | 'year'>)
  | { state: 'restricted' | 'deleted' };

export type Post = {
  id: string;
  authorId: string;
  text: string;
  photoKeys: string[];
  projectId: string | null;
  chapterId: string | null;
  likeCount: number;
  createdAt: string;
  /** Whether the viewer likes the post. */
  isLiked: boolean;
  /** `headline` is absent for a viewer who may not view the author's profile. */
  author: UserSummary & { headline?: string };
  photos: Photo[];
  project: PostProject | null;
  chapter: { id: string; name: string } | null;
};
