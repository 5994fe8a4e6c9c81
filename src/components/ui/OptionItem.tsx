import type { ReactNode } from 'react';
import type { SheetOption } from '@/context/stores/overlayStore';
import { Icon } from './Icon';
import { ListItem } from './ListItem';

/** A radio button row. Without `isSelected` it is a plain action. */
export function OptionItem({
  label,
  description,
  leading,
  isSelected,
  onSelect,
}: SheetOption): ReactNode {
  const isRadio = isSelected !== undefined;
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" color="accentText" size={24} />
  ) : (
    <Icon name="ellipse-outline" color="controlTrack" size={24} />
  );
  return (
    <ListItem
      title={label}
      subtitle={description}
      leading={leading}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      trailing={isRadio ? indicator : undefined}
      onPress={onSelect}
    />
  );
}
