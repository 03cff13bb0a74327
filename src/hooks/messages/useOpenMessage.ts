import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Message} from 'src/apis/generatedApi';

export const useOpenMessage = () => {
  const navigation = useNavigation();
  return useCallback(
    ({id}: Pick<Message, 'id'>) =>
      navigation.navigate('Message', {messageId: id}),
    [navigation],
  );
};
