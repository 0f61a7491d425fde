import { formatNumber } from '../helpers/formatting';
import { getListTitle } from '../helpers/listName';
import { useTheme } from '../hooks/contexts';
import { usePendingCount } from '../hooks/useRows';
import { AppText } from './AppText';
import { ListTile } from './ListTile';
import { Touchable } from './Touchable';

export function ListPickerRow({ list, onPress }) {
  const { tw } = useTheme();
  const pendingCount = formatNumber(usePendingCount(list.id));
  const title = getListTitle(list.name);
  return (
    <Touchable
      aria-label={`${title}, ${pendingCount} pending`}
      style={tw`flex-row items-center gap-3 px-5 py-2`}
      onPress={onPress}
    >
      <ListTile name={list.name} />
      <AppText numberOfLines={2} style={tw`flex-1`}>
        {title}
      </AppText>
      <AppText color="textMuted">{pendingCount}</AppText>
    </Touchable>
  );
}
