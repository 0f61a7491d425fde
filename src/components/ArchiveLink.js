import { useTheme } from '../hooks/contexts';
import { CardRow } from './CardRow';
import { Icon } from './Icon';

export function ArchiveLink({ isSelected, onPress }) {
  const { tw } = useTheme();
  return (
    <CardRow
      aria-selected={isSelected}
      icon="archive-outline"
      label="Archive"
      style={tw`min-h-14 gap-[21px] rounded-card pl-[23px] bg-${isSelected ? 'accentSoft' : 'surface'}`}
      onPress={onPress}
    >
      <Icon name="chevron-forward" size={18} color="outline" />
    </CardRow>
  );
}
