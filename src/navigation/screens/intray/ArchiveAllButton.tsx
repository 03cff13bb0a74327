import {StyleSheet} from 'react-native';

import type {ScheduledIntray} from 'src/apis/generatedApi';
import Button from 'src/components/buttons/Button';
import {useArchiveAll} from 'src/hooks/intray/useArchiveAll';
import {spacing} from 'src/theme';

type ArchiveAllButtonProps = {
  intray: ScheduledIntray;
};

const ArchiveAllButton = ({intray}: ArchiveAllButtonProps) => {
  const {isCollecting, openArchiveAllSheet} = useArchiveAll(intray);

  return (
    <Button
      label="Archive all"
      variant="accent"
      small
      busy={isCollecting}
      onPress={() => void openArchiveAllSheet()}
      style={styles.button}
    />
  );
};

export default ArchiveAllButton;

const styles = StyleSheet.create({
  button: {marginEnd: -spacing.lg},
});
