import type { UserSummary } from './display';

export type Relationship = 'workedTogether' | 'client' | 'employer';

export const RELATIONSHIP_LABELS: Record<Relationship, string> = {
  workedTogether: 'Worked together',
  client: 'Client',
  employer: 'Employer',
};

export type Recommendation = {
  id: string;
  authorId: string;
  subjectId: string;
  author: UserSummary;
  text: string;
  relationship: Relationship;
  hidden: boolean;
  createdAt: string;
};
