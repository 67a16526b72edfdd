import type { ReactElement } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { IconButton } from '../IconButton';

export function ScanCodeButton(): ReactElement {
  const navigation = useStackNavigation();
  return <IconButton icon="scan-outline" label="Scan a code" onPress={() => navigation.navigate('ScanCode')} />;
}
