import {
  buildMediaPath,
  formatProfession,
  joinDetails,
  type Contribution,
  type Page,
  type Profile,
  type ProjectDetail,
  type Recommendation,
  type UserSummary,
} from '@tiebeam/contracts';
import type { Config } from '../config';
import { renderTemplate } from './templateEngine';

type ProfileLists = { contributions: Page<Contribution>; recommendations: Page<Recommendation> };

export function renderProfilePage({ publicUrl }: Config, profile: Profile, lists: ProfileLists): string {
  const coverKey = profile.projects.items[0]?.photoKeys[0];
  const imagePath = coverKey ? buildMediaPath(coverKey) : profile.avatarUrl;
  return renderTemplate('profile', {
    title: profile.displayName,
    user: profile,
    ...lists,
    logoUrl: profile.card.logoKey && `${buildMediaPath(profile.card.logoKey)}?width=320`,
    linkPreview: {
      type: 'profile',
      url: profile.publicUrl,
      description: joinDetails([profile.headline, formatProfession(profile.profession), profile.location]),
      imageUrl: imagePath && publicUrl + imagePath,
    },
  });
}

export function renderProjectPage({ publicUrl }: Config, project: ProjectDetail): string {
  return renderTemplate('project', {
    title: project.title,
    user: project.owner,
    project,
    linkPreview: {
      type: 'article',
      url: `${publicUrl}/u/${project.owner.handle}/projects/${project.id}`,
      description: joinDetails([project.owner.displayName, project.role, project.location, project.year]),
      imageUrl: publicUrl + buildMediaPath(project.photoKeys[0]),
    },
  });
}

export function renderPrivatePage(user: UserSummary): string {
  return renderTemplate('private', { title: user.displayName, user });
}

export function renderSignInPage({ iosStoreUrl, androidStoreUrl }: Config, user: UserSummary): string {
  return renderTemplate('signIn', { title: 'Sign in', user, iosStoreUrl, androidStoreUrl });
}

export function renderErrorPage(status: number): string {
  if (status === 429 || status >= 500) {
    return renderTemplate('error', { title: 'Try again shortly', explanation: 'This page cannot be shown right now.' });
  }
  return renderTemplate('error', {
    title: 'Page not found',
    explanation: 'The link may be mistyped, or its owner may have changed their username. Ask them for a new one.',
  });
}
