import type { ReactElement } from 'react';
import { useOverlay, useOverlayContent, type MenuItem } from '../state/OverlayContext';
import { ActionItem } from './ActionItem';
import { ModalSheet } from './ModalSheet';
import { SheetTitle } from './SheetTitle';

export function MenuHost(): ReactElement | null {
  const { menu } = useOverlayContent();
  const { hideMenu } = useOverlay();

  function selectItem(item: MenuItem): void {
    hideMenu();
    item.onPress();
  }

  if (!menu) return null;
  return (
    <ModalSheet onClose={hideMenu}>
      {menu.title ? <SheetTitle>{menu.title}</SheetTitle> : null}
      {menu.items.map((item, index) => (
        <ActionItem key={index} {...item} onPress={() => selectItem(item)} />
      ))}
    </ModalSheet>
  );
}
