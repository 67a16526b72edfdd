import type { CardInput, ProfileInput, ProjectInput } from '@tiebeam/contracts';
import type { SceneName } from './illustrations';

export type DemoPerson = {
  email: string;
  accountAgeDays: number;
  /** The time since the person last used the app. */
  idleMinutes: number;
  profile: ProfileInput & { handle: string };
  card: Pick<CardInput, 'template' | 'accentHex' | 'phone'>;
  projects: (Omit<ProjectInput, 'photoKeys'> & { scene: SceneName })[];
};

const NO_LICENSE = { licenseNumber: null, expiresOn: null };

/** Relative to the current year, so that the same demo licences are expired whenever the seed runs. */
function buildExpiryDate(yearOffset: number): string {
  return `${new Date().getFullYear() + yearOffset}-06-30`;
}

/** Fictional people and projects, in the order of joining. */
export const DEMO_PEOPLE = {
  maya: {
    email: 'maya@example.com',
    accountAgeDays: 210,
    idleMinutes: 10,
    profile: {
      handle: 'maya_okafor',
      displayName: 'Maya Okafor',
      profession: 'architect',
      headline: 'Principal, Okafor Studio',
      location: 'Portland, OR',
      credentials: [
        {
          name: 'RA',
          issuer: 'Oregon State board',
          year: 2013,
          licenseNumber: 'ARI-11482',
          expiresOn: buildExpiryDate(2),
        },
        { name: 'AIA', issuer: 'American Institute of Architects', year: 2014, ...NO_LICENSE },
        { name: 'LEED AP', issuer: 'GBCI', year: 2017, ...NO_LICENSE },
      ],
    },
    card: { template: 3, accentHex: '#F2A33A', phone: '+1 503 555 0142' },
    projects: [
      {
        scene: 'house',
        title: 'Alder Creek House',
        role: 'Lead architect',
        type: 'Residential',
        location: 'Hood River, OR',
        year: 2025,
        description: 'A cross-laminated timber house over a glazed ground floor, built in eleven months.',
      },
      {
        scene: 'library',
        title: 'Cannery Library',
        role: 'Project architect',
        type: 'Adaptive reuse',
        location: 'Astoria, OR',
        year: 2023,
        description: 'A 1912 salmon cannery, braced against earthquakes and reopened as the town library.',
      },
      { scene: 'tower', title: 'Fifth & Ash', role: 'Façade lead', type: 'Office', location: 'Portland', year: 2022 },
      { scene: 'school', title: 'Larch Street School', role: 'Designer', type: 'Education', year: 2020 },
    ],
  },
  tomas: {
    email: 'tomas@example.com',
    accountAgeDays: 190,
    idleMinutes: 0,
    profile: {
      handle: 'tomas_lindqvist',
      displayName: 'Tomas Lindqvist',
      profession: 'engineer',
      headline: 'Structural engineer',
      location: 'Seattle, WA',
      credentials: [
        {
          name: 'PE, SE',
          issuer: 'Washington State board',
          year: 2012,
          licenseNumber: '48213',
          expiresOn: buildExpiryDate(1),
        },
        {
          name: 'Bridge Inspector',
          issuer: 'Oregon DOT',
          year: 2018,
          licenseNumber: 'BI-0931',
          expiresOn: buildExpiryDate(-1),
        },
      ],
    },
    card: { template: 2, accentHex: '#1D5AA3', phone: '+1 206 555 0117' },
    projects: [
      {
        scene: 'bridge',
        title: 'Slough Footbridge',
        role: 'Engineer of record',
        type: 'Infrastructure',
        location: 'Portland',
        year: 2026,
        description: 'A 96 m cable-stayed crossing on one pylon, with tuned mass dampers under the deck.',
      },
      { scene: 'frame', title: 'Pier 9 Workshops', role: 'Structural engineer', type: 'Industrial', year: 2024 },
    ],
  },
  rosa: {
    email: 'rosa@example.com',
    accountAgeDays: 160,
    idleMinutes: 100,
    profile: {
      handle: 'rosa_delgado',
      displayName: 'Rosa Delgado',
      profession: 'contractor',
      headline: 'Owner, Delgado Builders',
      location: 'Salem, OR',
      credentials: [
        {
          name: 'General Contractor',
          issuer: 'Oregon CCB',
          year: 2009,
          licenseNumber: '187204',
          expiresOn: buildExpiryDate(1),
        },
      ],
    },
    card: { template: 1, accentHex: '#B4502A', phone: '+1 503 555 0188' },
    projects: [{ scene: 'frame', title: 'Mill Race Apartments', role: 'General contractor', year: 2026 }],
  },
  priya: {
    email: 'priya@example.com',
    accountAgeDays: 120,
    idleMinutes: 45,
    profile: {
      handle: 'priya_raman',
      displayName: 'Priya Raman',
      profession: 'engineer',
      headline: 'Fire protection engineer',
      location: 'Portland, OR',
    },
    card: { template: 4, accentHex: '#2F7068', phone: '+1 503 555 0164' },
    projects: [
      { scene: 'tower', title: 'Burnside Timber Tower', role: 'Fire engineer', type: 'Mixed use', year: 2025 },
    ],
  },
  mei: {
    email: 'mei@example.com',
    accountAgeDays: 24,
    idleMinutes: 20,
    profile: {
      handle: 'mei_takahashi',
      displayName: 'Mei Takahashi',
      profession: 'architect',
      headline: 'Schools and civic buildings',
      location: 'Tacoma, WA',
    },
    card: { template: 4, accentHex: '#4B4E9B', phone: '+1 253 555 0131' },
    projects: [{ scene: 'school', title: 'Tideflats Primary', role: 'Architect', type: 'Education', year: 2024 }],
  },
  sam: {
    email: 'sam@example.com',
    accountAgeDays: 12,
    idleMinutes: 30,
    profile: {
      handle: 'sam_boateng',
      displayName: 'Sam Boateng',
      profession: 'contractor',
      headline: 'Masonry restoration',
      location: 'Eugene, OR',
    },
    card: { template: 1, accentHex: '#8A2F4A', phone: '+1 541 555 0109' },
    projects: [{ scene: 'library', title: 'Old Armory Repointing', role: 'Masonry contractor', year: 2025 }],
  },
} satisfies Record<string, DemoPerson>;

export type DemoName = keyof typeof DEMO_PEOPLE;

export const DEMO_NAMES = Object.keys(DEMO_PEOPLE) as DemoName[];

/** The ids that seeding gave each demo person. `projectIds` follows the order of their `projects`. */
export type DemoUsers = Record<DemoName, { userId: string; projectIds: [string, ...string[]] }>;
