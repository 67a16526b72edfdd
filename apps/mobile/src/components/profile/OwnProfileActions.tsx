import type { ReactElement } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ActionTiles } from './ActionTiles';

export function OwnProfileActions(): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ActionTiles
      actions={[
        { label: 'Edit profile', icon: 'create-outline', onPress: () => navigation.navigate('EditProfile') },
        { label: 'Add project', icon: 'add', onPress: () => navigation.navigate('NewProject') },
        { label: 'Reorder', icon: 'swap-vertical', onPress: () => navigation.navigate('ReorderProjects') },
        { label: 'Business Card', icon: 'id-card-outline', onPress: () => navigation.navigate('CardStudio') },
        { label: 'QR', icon: 'qr-code-outline', onPress: () => navigation.navigate('QrCode') },
      ]}
    />
  );
}
