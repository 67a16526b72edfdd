export type PortfolioRoutes = {
  EditProfile: undefined;
  Project: { projectId: string };
  NewProject: undefined;
  EditProject: { projectId: string };
  AddContributor: { projectId: string };
  PortfolioPdf: undefined;
  ReorderProjects: undefined;
  PhotoViewer: { photoKeys: string[]; initialIndex: number };
  CardStudio: undefined;
  QrCode: undefined;
  Settings: undefined;
};
