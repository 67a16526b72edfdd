export type SafetyRoutes = { BlockedUsers: undefined };
