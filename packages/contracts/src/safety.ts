export type ReportTargetKind = 'profile' | 'post' | 'project' | 'recommendation' | 'message';
