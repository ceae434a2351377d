import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {addRecentSearchAtom} from '@/atoms/recentSearches';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import type {Place} from '@/models/apiTypes';
import type {ScreenProps} from '@/navigation/types';

import {RecentSearches} from './components/RecentSearches';
import {SearchField} from './components/SearchField';
import {SearchResults} from './components/SearchResults';
import {MIN_QUERY_LENGTH} from './usePlaceSearch';

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const addRecentSearch = useSetAtom(addRecentSearchAtom);
  const query = text.trim();

  function showPlace(place: Place) {
    addRecentSearch(place);
    // A copy, so that choosing the same place again also moves the map.
    navigation.popTo('Map', {place: {...place}});
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <Screen>
        <ScreenHeader>
          <SearchField text={text} onChangeText={setText} />
        </ScreenHeader>
        <ScreenBody>
          {query.length < MIN_QUERY_LENGTH ? (
            <RecentSearches onSelect={showPlace} />
          ) : (
            <SearchResults
              query={query}
              onClear={() => setText('')}
              onSelect={showPlace}
            />
          )}
        </ScreenBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}
