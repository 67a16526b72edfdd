export type PeopleRoutes = { Profile: { userId: string }; ScanCode: undefined };
