import {useState} from 'react';

import SkeletonRows from 'src/components/indicators/SkeletonRows';
import EmptyState from 'src/components/ui/EmptyState';
import Screen from 'src/components/ui/Screen';
import StackHeader from 'src/components/ui/StackHeader';
import {useInitialDraft} from 'src/hooks/compose/useInitialDraft';
import type {SignedInScreenProps} from 'src/navigation/types';

import DraftEditor from './DraftEditor';

const ComposeScreen = ({navigation, route}: SignedInScreenProps<'Compose'>) => {
  const {draft, isLoading} = useInitialDraft(route.params);
  // Once the editor is open, a reload of the original message must not unmount it.
  const [openDraft, setOpenDraft] = useState(draft);
  if (draft && !openDraft) {
    setOpenDraft(draft);
  }

  if (openDraft) {
    return <DraftEditor initialDraft={openDraft} />;
  }
  return (
    <Screen
      padded
      header={
        <StackHeader backVariant="close" onBack={() => navigation.goBack()} />
      }>
      {isLoading ? (
        <SkeletonRows rowCount={2} />
      ) : (
        <EmptyState
          title="This draft is gone"
          description="It was sent or discarded."
        />
      )}
    </Screen>
  );
};

export default ComposeScreen;
