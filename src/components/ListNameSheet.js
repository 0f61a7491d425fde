import { LIST_NAME_LIMITS } from '../helpers/validation';
import { useCommands } from '../hooks/useCommands';
import { EmojiSuggestions } from './EmojiSuggestions';
import { TextSheet } from './TextSheet';

/** Renames `list`, or without one creates a list and passes it to `onCreated`. */
export function ListNameSheet({ list, onCreated, onClose }) {
  const { tryCreateList, tryRenameList } = useCommands();
  return (
    <TextSheet
      title={list ? 'Rename list' : 'New list'}
      label="List name"
      placeholder="List name"
      initialText={list?.name ?? ''}
      limits={LIST_NAME_LIMITS}
      renderAccessory={(name, setName) => <EmojiSuggestions name={name} onChangeName={setName} />}
      onSave={(name) => (list ? tryRenameList(list, name) : tryCreateList(name, onCreated))}
      onClose={onClose}
    />
  );
}
