import {useDeferredValue, useState} from 'react';

import Screen from 'src/components/ui/Screen';
import type {SignedInScreenProps} from 'src/navigation/types';

import SearchHeader from './SearchHeader';
import SearchResults from './SearchResults';

const SearchScreen = ({navigation}: SignedInScreenProps<'Search'>) => {
  const [text, setText] = useState('');
  // The field commits a keystroke first, and the results follow.
  const query = useDeferredValue(text.trim());

  return (
    <Screen
      header={
        <SearchHeader
          text={text}
          onChangeText={setText}
          onBack={() => navigation.goBack()}
        />
      }>
      <SearchResults query={query} />
    </Screen>
  );
};

export default SearchScreen;
