import {StyleSheet, View} from 'react-native';

import ProgressBar from 'src/components/indicators/ProgressBar';
import Card from 'src/components/ui/Card';
import Text from 'src/components/ui/Text';
import {formatNumber} from 'src/helpers/counts';
import {useImportProgress} from 'src/hooks/intray/useImportProgress';
import {spacing} from 'src/theme';

const TITLE = 'Importing your mail';

const ImportProgressCard = () => {
  const importProgress = useImportProgress();
  if (!importProgress) return null;

  const {importedCount, totalCount} = importProgress;

  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <Text variant="secondaryStrong">{TITLE}</Text>
        {totalCount > 0 && (
          <Text variant="secondary" color="textSecondary">
            {formatNumber(importedCount)} of {formatNumber(totalCount)}
          </Text>
        )}
      </View>
      <ProgressBar
        label={TITLE}
        progress={importedCount / Math.max(totalCount, importedCount, 1)}
      />
    </Card>
  );
};

export default ImportProgressCard;

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
