import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

type ModalUnderlayProps = PropsWithChildren<{
  isCovered: boolean;
}>;

/** Hides `children` from screen readers while a sheet or a dialog covers them. */
const ModalUnderlay = ({isCovered, children}: ModalUnderlayProps) => (
  <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
    {children}
  </View>
);

export default ModalUnderlay;

const styles = StyleSheet.create({
  underlay: {flex: 1},
});
