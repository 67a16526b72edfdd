import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOverlay, useOverlayContent, type MenuItem } from '../state/OverlayContext';
import { spacing } from '../theme';
import { ActionItem } from './ActionItem';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';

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
      {menu.title ? (
        <AppText role="heading" size="heading" weight="semibold" numberOfLines={2} style={styles.title}>
          {menu.title}
        </AppText>
      ) : null}
      {menu.items.map((item, index) => (
        <ActionItem key={index} {...item} onPress={() => selectItem(item)} />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
