import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useEffect} from 'react';

import {useSheet} from 'src/contexts/SheetProvider';
import type {PushData} from 'src/helpers/pushData';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectTappedPush, tappedPushOpened} from 'src/redux/push/pushSlice';

const createNavigationAction = (data: PushData) => {
  switch (data.kind) {
    case 'message':
      return StackActions.push('Message', {messageId: data.messageId});
    case 'release':
      return StackActions.popTo('Tabs', {
        screen: data.intray === 'daily' ? 'Daily' : 'Weekly',
      });
    case 'expiryWarning':
      return CommonActions.navigate('Paywall');
    default:
      return StackActions.popTo('Tabs', {screen: 'Now'});
  }
};

/** Opens the screen of a tapped push, including the one that launched the app. */
export const usePushNavigation = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {closeSheet} = useSheet();
  const tappedPush = useAppSelector(selectTappedPush);

  useEffect(() => {
    if (tappedPush) {
      dispatch(tappedPushOpened());
      closeSheet();
      navigation.dispatch(createNavigationAction(tappedPush));
    }
  }, [closeSheet, dispatch, navigation, tappedPush]);
};
