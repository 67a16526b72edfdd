export const contributorKeys = {
  getContributionsKey: (userId: string): string[] => ['contributions', userId],
};
