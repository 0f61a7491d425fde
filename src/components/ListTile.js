import { View } from 'react-native';
import { getListSymbol } from '../helpers/listName';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows the emoji or first character of a list's `name`, or else an `icon`. */
export function ListTile({ name, icon }) {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`h-10 w-10 items-center justify-center rounded-xl bg-accentSoft`}>
      {icon ? (
        <Icon name={icon} />
      ) : (
        <AppText variant="heading" color="accent" maxScale={1}>
          {getListSymbol(name)}
        </AppText>
      )}
    </View>
  );
}
