import type { RecommendationInput } from '@tiebeam/contracts';
import { DAY_MS } from '../../apps/api/src/lib/time';
import { followUser } from '../../apps/api/src/services/follows';
import { createRecommendation } from '../../apps/api/src/services/recommendations';
import type { DemoName, DemoUsers } from './people';
import type { SeedStep } from './timeline';

const FOLLOWS: [follower: DemoName, followee: DemoName, ageDays: number][] = [
  ['maya', 'tomas', 188],
  ['maya', 'rosa', 158],
  ['tomas', 'maya', 187],
  ['tomas', 'priya', 112],
  ['rosa', 'maya', 159],
  ['rosa', 'tomas', 140],
  ['rosa', 'sam', 11],
  ['priya', 'maya', 118],
  ['priya', 'tomas', 110],
  ['mei', 'maya', 4],
  ['sam', 'rosa', 10],
];

const RECOMMENDATIONS: (RecommendationInput & { author: DemoName; subject: DemoName; ageDays: number })[] = [
  {
    author: 'tomas',
    subject: 'maya',
    ageDays: 75,
    relationship: 'workedTogether',
    text: 'Maya brings the engineer in at the first sketch. On Alder Creek House that saved a line of columns and three weeks on site.',
  },
  {
    author: 'rosa',
    subject: 'maya',
    ageDays: 16,
    relationship: 'workedTogether',
    text: 'The clearest drawing sets my crews have built from, and she answers an RFI the same day.',
  },
  {
    author: 'maya',
    subject: 'rosa',
    ageDays: 40,
    relationship: 'client',
    text: 'Rosa priced the job honestly, kept the timber dry through a wet winter and handed over with a one-page punch list.',
  },
  {
    author: 'priya',
    subject: 'tomas',
    ageDays: 58,
    relationship: 'workedTogether',
    text: 'Tomas detailed concealed connections that met a two-hour rating without a sheet of gypsum in sight.',
  },
  {
    author: 'rosa',
    subject: 'sam',
    ageDays: 7,
    relationship: 'employer',
    text: 'Sam matched century-old lime mortar so well that the inspector asked which bays were new.',
  },
];

export function buildConnectionSteps(users: DemoUsers): SeedStep[] {
  const followSteps = FOLLOWS.map(([follower, followee, ageDays]): SeedStep => ({
    ageMs: ageDays * DAY_MS,
    run: (context) => followUser(context, users[follower].userId, users[followee].userId),
  }));
  const recommendationSteps = RECOMMENDATIONS.map(({ author, subject, ageDays, ...input }): SeedStep => ({
    ageMs: ageDays * DAY_MS,
    run: (context) =>
      createRecommendation(context, users[author].userId, { ...input, subjectId: users[subject].userId }),
  }));
  return [...followSteps, ...recommendationSteps];
}
