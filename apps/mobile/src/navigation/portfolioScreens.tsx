import { AppSettingsScreen } from '../screens/account/AppSettingsScreen';
import { AddContributorScreen } from '../screens/portfolio/AddContributorScreen';
import { CardStudioScreen } from '../screens/portfolio/CardStudioScreen';
import { EditProfileScreen } from '../screens/portfolio/EditProfileScreen';
import { EditProjectScreen } from '../screens/portfolio/EditProjectScreen';
import { NewProjectScreen } from '../screens/portfolio/NewProjectScreen';
import { PhotoViewerScreen } from '../screens/portfolio/PhotoViewerScreen';
import { PortfolioPdfScreen } from '../screens/portfolio/PortfolioPdfScreen';
import { ProjectScreen } from '../screens/portfolio/ProjectScreen';
import { QrCodeScreen } from '../screens/portfolio/QrCodeScreen';
import { ReorderProjectsScreen } from '../screens/portfolio/ReorderProjectsScreen';
import { Stack } from './stack';

export const portfolioScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Project" component={ProjectScreen} />
    <Stack.Screen name="NewProject" component={NewProjectScreen} />
    <Stack.Screen name="EditProject" component={EditProjectScreen} />
    <Stack.Screen name="AddContributor" component={AddContributorScreen} />
    <Stack.Screen name="PortfolioPdf" component={PortfolioPdfScreen} />
    <Stack.Screen name="ReorderProjects" component={ReorderProjectsScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="CardStudio" component={CardStudioScreen} />
    <Stack.Screen name="QrCode" component={QrCodeScreen} />
    <Stack.Screen name="Settings" component={AppSettingsScreen} />
  </Stack.Group>
);
