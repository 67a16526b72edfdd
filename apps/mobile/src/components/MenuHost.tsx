import { useRef, type ReactElement } from 'react';
import { useOverlay, useOverlayContent, type MenuItem } from '../state/OverlayContext';
import { ActionItem } from './ActionItem';
import { ModalSheet } from './ModalSheet';
import { SheetTitle } from './SheetTitle';

export function MenuHost(): ReactElement | null {
  const { menu } = useOverlayContent();
  const { hideMenu } = useOverlay();
  const closedMenuRef = useRef<typeof menu>(null);

  function selectItem(item: MenuItem): void {
    // The items stay pressable during the closing animation, so a double tap would select twice.
    if (closedMenuRef.current === menu) return;
    closedMenuRef.current = menu;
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
