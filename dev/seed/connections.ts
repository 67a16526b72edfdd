import type { RecommendationInput } from '@tiebeam/contracts';
import { followUser } from '../../apps/api/src/services/follows';
import { createRecommendation } from '../../apps/api/src/services/recommendations';
import type { ServerContext } from '../../apps/api/src/types/context';
import type { DemoUsers } from './people';

type DemoName = keyof DemoUsers;

const FOLLOWS: [follower: DemoName, followee: DemoName][] = [
  ['maya', 'tomas'],
  ['maya', 'rosa'],
  ['tomas', 'maya'],
  ['tomas', 'priya'],
  ['rosa', 'maya'],
  ['rosa', 'tomas'],
  ['rosa', 'sam'],
  ['priya', 'maya'],
  ['priya', 'tomas'],
  ['mei', 'maya'],
  ['sam', 'rosa'],
];

const RECOMMENDATIONS: (RecommendationInput & { author: DemoName; subject: DemoName })[] = [
  {
    author: 'tomas',
    subject: 'maya',
    relationship: 'workedTogether',
    text: 'Maya brings the engineer in at the first sketch. On Alder Creek House that saved a line of columns and three weeks on site.',
  },
  {
    author: 'rosa',
    subject: 'maya',
    relationship: 'workedTogether',
    text: 'The clearest drawing sets my crews have built from, and she answers an RFI the same day.',
  },
  {
    author: 'maya',
    subject: 'rosa',
    relationship: 'client',
    text: 'Rosa priced the job honestly, kept the timber dry through a wet winter and handed over with a one-page punch list.',
  },
  {
    author: 'priya',
    subject: 'tomas',
    relationship: 'workedTogether',
    text: 'Tomas detailed concealed connections that met a two-hour rating without a sheet of gypsum in sight.',
  },
  {
    author: 'rosa',
    subject: 'sam',
    relationship: 'employer',
    text: 'Sam matched century-old lime mortar so well that the inspector asked which bays were new.',
  },
];

export async function seedConnections(context: ServerContext, users: DemoUsers): Promise<void> {
  for (const [follower, followee] of FOLLOWS) {
    await followUser(context, users[follower].userId, users[followee].userId);
  }
  for (const { author, subject, ...input } of RECOMMENDATIONS) {
    await createRecommendation(context, users[author].userId, { ...input, subjectId: users[subject].userId });
  }
}
