import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Intray} from 'src/apis/generatedApi';
import SectionHeader from 'src/components/ui/SectionHeader';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

import ArchiveAllButton from './ArchiveAllButton';

type IntraySectionHeaderProps = {
  intray: Intray;
  title: string | undefined;
  hasArchiveAll: boolean;
};

const IntraySectionHeader = ({
  intray,
  title,
  hasArchiveAll,
}: IntraySectionHeaderProps) =>
  title === undefined ? (
    <View style={styles.spacer} />
  ) : (
    <SectionHeader
      title={title}
      trailing={
        hasArchiveAll &&
        intray !== 'now' && <ArchiveAllButton intray={intray} />
      }
      style={styles.header}
    />
  );

export default memo(IntraySectionHeader);

const styles = StyleSheet.create({
  spacer: {height: spacing.xs},
  header: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 0,
    paddingBottom: 0,
  },
});
