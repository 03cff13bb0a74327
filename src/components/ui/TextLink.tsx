import {StyleSheet, Text} from 'react-native';

type TextLinkProps = {
  label: string;
  onPress: () => void;
};

/** A link inside a sentence. It inherits the font and colour of the enclosing text. */
const TextLink = ({label, onPress}: TextLinkProps) => (
  <Text role="link" onPress={onPress} style={styles.link}>
    {label}
  </Text>
);

export default TextLink;

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
