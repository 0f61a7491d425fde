import { splitByMatches } from '../helpers/search';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';

/** Shows `text` with the parts that match `query` highlighted. */
export function HighlightedText({ text, query }) {
  const { tw } = useTheme();
  return (
    <AppText>
      {splitByMatches(text, query).map((run, index) =>
        run.isMatch ? (
          <AppText
            key={index}
            testID="search-match"
            variant="bodyStrong"
            color="accent"
            style={tw`bg-accentSoft`}
          >
            {run.text}
          </AppText>
        ) : (
          run.text
        ),
      )}
    </AppText>
  );
}
