import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {isNetworkError} from 'src/apis/apiErrors';
import {useListSuggestionsQuery} from 'src/apis/suggestionsApi';

// More cards would push the user's rules off the screen.
const COLLAPSED_COUNT = 2;

export const useSuggestions = () => {
  const {data, error, refetch} = useListSuggestionsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const allSuggestions = data?.items ?? [];
  const suggestions = isExpanded
    ? allSuggestions
    : allSuggestions.slice(0, COLLAPSED_COUNT);

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return {
    suggestions,
    hiddenCount: allSuggestions.length - suggestions.length,
    // The offline bar already reports a network error.
    hasError: !data && error !== undefined && !isNetworkError(error),
    showAll: () => setIsExpanded(true),
    refetch,
  };
};
