import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useDialog} from 'src/contexts/DialogProvider';

/** Asks before a back button or gesture discards changes. `closeEditor` leaves without asking. */
export const useUnsavedRuleGuard = (isDirty: boolean) => {
  const navigation = useNavigation();
  const {requestConfirmation} = useDialog();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, ({data}) => {
    void requestConfirmation({
      title: 'Discard your changes?',
      message: 'This rule has changes that aren’t saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {isClosing, closeEditor: () => setIsClosing(true)};
};
