import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii, spacing} from 'src/theme';

import Divider from './Divider';
import SectionHeader from './SectionHeader';
import Text from './Text';

type SettingsGroupProps = PropsWithChildren<{
  title?: string;
  footnote?: string | null;
}>;

const SettingsGroup = ({title, footnote, children}: SettingsGroupProps) => {
  const styles = useStyles();

  return (
    <View>
      {title ? <SectionHeader title={title} /> : null}
      <View style={styles.group}>
        <View style={styles.rows}>
          {Children.map(children, row =>
            row ? (
              <>
                <Divider style={styles.divider} />
                {row}
              </>
            ) : null,
          )}
        </View>
      </View>
      {footnote ? (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
};

export default SettingsGroup;

const useStyles = createThemedStyles(({colors}) => ({
  group: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The offset clips the divider above the first row.
  rows: {marginTop: -1},
  footnote: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg},
  divider: {marginStart: 48, marginEnd: spacing.lg},
}));
