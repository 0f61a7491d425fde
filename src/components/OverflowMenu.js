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
  // An open menu keeps the items that it was opened with, even if its row now shows another task.
  const [openItems, setOpenItems] = useState(null);

  function openMenu() {
    Keyboard.dismiss();
    setOpenItems(items);
  }

  return (
    <View>
      <IconButton
        icon={icon}
        size={size}
        color={color}
        label={label}
        aria-expanded={openItems !== null}
        onPress={openMenu}
      />
      {/* Mounted only while open: the library keeps a hidden menu's Modal, and iOS shows only one. */}
      {openItems && (
        <MenuPopup label={label} items={openItems} onClose={() => setOpenItems(null)} />
      )}
    </View>
  );
}
