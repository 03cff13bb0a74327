import {useGetWeekInsightsQuery} from 'src/apis/insightsApi';
import RulesArtwork from 'src/components/artwork/RulesArtwork';
import OfflineBar from 'src/components/indicators/OfflineBar';
import EmptyState from 'src/components/ui/EmptyState';
import QueryFallback from 'src/components/ui/QueryFallback';
import Screen from 'src/components/ui/Screen';
import StackHeader from 'src/components/ui/StackHeader';
import type {SignedInScreenProps} from 'src/navigation/types';

import WeekSummary from './WeekSummary';

const YourWeekScreen = ({navigation}: SignedInScreenProps<'YourWeek'>) => {
  const query = useGetWeekInsightsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const week = query.data;

  return (
    <Screen
      scrollable
      padded
      header={<StackHeader title="Your week" onBack={navigation.goBack} />}>
      {week ? (
        <OfflineBar />
      ) : (
        <QueryFallback errorTitle="Your week didn’t load" query={query} />
      )}
      {week && week.messageCount > 0 && <WeekSummary week={week} />}
      {week?.messageCount === 0 && (
        <EmptyState
          artwork={<RulesArtwork />}
          title="Nothing sorted this week."
          description="The interruptions you avoid show up here as your rules sort new mail."
        />
      )}
    </Screen>
  );
};

export default YourWeekScreen;
