export type NotificationRoutes = { Activity: undefined; NotificationSettings: undefined };
