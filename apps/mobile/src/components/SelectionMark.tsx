import type { ReactElement } from 'react';
import { AppIcon } from './AppIcon';

type Props = { isSelected: boolean };

/** Decorative: the row around it carries the checked state. */
export function SelectionMark({ isSelected }: Props): ReactElement {
  return (
    <AppIcon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'link' : 'secondaryText'}
    />
  );
}
