import { countGraphemes } from 'unicode-segmenter/grapheme';
import { formatNumber } from '../helpers/formatting';
import { isTextTooLong, normalizeText } from '../helpers/validation';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';

const VISIBLE_FROM_RATIO = 0.8;

/** Shows the length of `text` once it nears the limit. */
export function LengthCounter({ text, limits }) {
  const { tw } = useTheme();
  const graphemeCount = countGraphemes(normalizeText(text));
  const isTooLong = isTextTooLong(text, limits);
  if (!isTooLong && graphemeCount < limits.maxGraphemes * VISIBLE_FROM_RATIO) return null;
  return (
    <AppText
      variant="caption"
      color={isTooLong ? 'danger' : 'textMuted'}
      style={tw`self-end px-1 pt-1.5`}
    >
      {`${isTooLong ? 'Too long · ' : ''}${formatNumber(graphemeCount)}/${limits.maxGraphemes}`}
    </AppText>
  );
}
