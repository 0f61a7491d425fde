import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from './IconButton';
import { MenuPopup } from './MenuPopup';

/** A three-dot button and its menu of `[{ label, icon, onPress, isDestructive, isDisabled }]`. */
export function OverflowMenu({
  label,
  items,
  icon = 'ellipsis-horizontal',
  size = 20,
  color = 'outline',
}) {
  const [isOpen, setIsOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <IconButton
        icon={icon}
        size={size}
        color={color}
        label={label}
        aria-expanded={isOpen}
        onPress={openMenu}
      />
      {/* Mounted only while open: the library keeps a hidden menu's Modal, and iOS shows only one. */}
      {isOpen && <MenuPopup label={label} items={items} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
