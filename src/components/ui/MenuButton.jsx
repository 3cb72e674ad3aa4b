import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** A three-dot button that opens an `ActionSheet`. */
export function MenuButton({ label, title, actions }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={label}

        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
