export const portfolioKeys = {
  account: ['account'],
  card: ['card'],
  /** The prefix of every project query. */
  projects: ['projects'],
  getProjectKey: (projectId: string): string[] => ['projects', 'detail', projectId],
  projectLists: ['projects', 'pages'],
  getProjectPagesKey: (ownerId: string): string[] => ['projects', 'pages', ownerId],
  allOwnProjects: ['projects', 'own'],
};
