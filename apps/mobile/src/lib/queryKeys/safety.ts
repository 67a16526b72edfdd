export const safetyKeys = { blockedUsers: ['blockedUsers'] };
