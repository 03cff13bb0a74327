import {type ComponentRef, useRef} from 'react';
import {TextInput, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import Icon from 'src/components/ui/Icon';
import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  createThemedStyles,
  radii,
  spacing,
  typography,
  useTheme,
} from 'src/theme';

type SearchHeaderProps = {
  text: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
};

/** The limit of GET /messages. */
const MAX_QUERY_LENGTH = 200;

const SearchHeader = ({text, onChangeText, onBack}: SearchHeaderProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  const clearText = () => {
    onChangeText('');
    inputRef.current?.focus();
  };

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.field}>
        <Icon name="search-outline" size={18} color="textSecondary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search mail"
          placeholder="Search mail"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onChangeText}
          style={styles.input}
        />
        {text ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="textSecondary"
            onPress={clearText}
          />
        ) : null}
      </View>
    </View>
  );
};

export default SearchHeader;

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingStart: 6,
    paddingEnd: spacing.lg,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
