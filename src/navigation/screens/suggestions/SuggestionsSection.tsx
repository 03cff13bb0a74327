import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import Banner from 'src/components/ui/Banner';
import SectionHeader from 'src/components/ui/SectionHeader';
import {formatCount} from 'src/helpers/counts';
import {useSuggestions} from 'src/hooks/suggestions/useSuggestions';
import {spacing} from 'src/theme';

import SuggestionCard from './SuggestionCard';

const SuggestionsSection = () => {
  const {suggestions, hiddenCount, hasError, showAll, refetch} =
    useSuggestions();
  if (suggestions.length === 0 && !hasError) return null;

  return (
    <View>
      <SectionHeader title="Suggestions" />
      <View style={styles.cards}>
        {hasError && (
          <Banner
            tone="neutral"
            icon="alert-circle"
            title="Suggestions didn’t load"
            action={{label: 'Retry', onPress: refetch}}
          />
        )}
        {suggestions.map(suggestion => (
          <SuggestionCard key={suggestion.id} suggestion={suggestion} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          small
          variant="accent"
          label={`Show ${formatCount(hiddenCount, 'more suggestion')}`}
          onPress={showAll}
        />
      )}
    </View>
  );
};

export default SuggestionsSection;

const styles = StyleSheet.create({
  cards: {gap: spacing.md},
});
