import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';
import { SEARCH_DEBOUNCE } from '../../constants/timing';
import { MAX_QUERY_LENGTH } from '../../domain/search/query';
import { t } from '../../i18n';
import type { SearchStore } from '../../store/searchStore';
import { TextField } from '../ui';

interface Props {
  store: SearchStore;
  placeholder: string;
  onSubmit(): void;
}

export function SearchField({ store, placeholder, onSubmit }: Props) {
  const { typed, isOpen } = useStore(store);
  const search = () => store.searchFor(store.getState().typed);
  const searchSoon = useDebouncedCallback(search, SEARCH_DEBOUNCE);

  function clear() {
    store.searchFor('');
    store.close();
    Keyboard.dismiss();
  }

  return (
    <TextField
      testID="search-input"
      icon="search"
      label={t('search.label')}
      placeholder={placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      value={typed}
      onFocus={() => store.setState({ isOpen: true })}
      onChangeText={(text) => {
        store.setState({ typed: text });
        searchSoon();
      }}
      onSubmitEditing={() => {
        search();
        onSubmit();
      }}
      onClear={typed || isOpen ? clear : undefined}
    />
  );
}
