import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {Intray} from 'src/apis/generatedApi';
import SectionHeader from 'src/components/ui/SectionHeader';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

import ArchiveAllButton from './ArchiveAllButton';

type IntraySectionHeaderProps = {
  intray: Intray;
  title: string;
  hasArchiveAll: boolean;
};

const IntraySectionHeader = ({
  intray,
  title,
  hasArchiveAll,
}: IntraySectionHeaderProps) => (
  <SectionHeader
    title={title}
    trailing={
      hasArchiveAll && intray !== 'now' && <ArchiveAllButton intray={intray} />
    }
    style={styles.header}
  />
);

export default memo(IntraySectionHeader);

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: 0,
    paddingBottom: 0,
  },
});
