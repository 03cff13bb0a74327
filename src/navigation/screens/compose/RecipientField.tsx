import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {MailAddress} from 'src/apis/generatedApi';
import {useListContactsQuery} from 'src/apis/readingApi';
import Avatar from 'src/components/ui/Avatar';
import Divider from 'src/components/ui/Divider';
import ListRow from 'src/components/ui/ListRow';
import {
  type RecipientInput,
  addRecipients,
  commitText,
  formatAddress,
  hasCompleteAddress,
  suggestContacts,
} from 'src/helpers/recipients';

import FieldRow from './FieldRow';
import PlainInput from './PlainInput';
import RecipientChip from './RecipientChip';

type RecipientFieldProps = {
  label: string;
  value: RecipientInput;
  error: string | undefined;
  isEditable: boolean;
  autoFocus: boolean;
  trailing?: ReactNode;
  onChange: (value: RecipientInput) => void;
  /** Called for the return key when there is no text to add. */
  onDone: () => void;
};

const RecipientField = ({
  label,
  value,
  error,
  isEditable,
  autoFocus,
  trailing,
  onChange,
  onDone,
}: RecipientFieldProps) => {
  const {data: contacts} = useListContactsQuery();
  const {recipients, text} = value;
  const suggestions = suggestContacts(contacts?.items ?? [], value);

  const changeText = (nextText: string) => {
    const nextValue = {recipients, text: nextText};
    const endsAddress =
      /[\s,;>]$/.test(nextText) && hasCompleteAddress(nextText);
    onChange(endsAddress ? commitText(nextValue) : nextValue);
  };

  const submitText = () => {
    if (text.trim() === '') {
      onDone();
    } else if (suggestions.length === 1 && !hasCompleteAddress(text)) {
      onChange(addRecipients(value, suggestions));
    } else {
      onChange(commitText(value));
    }
  };

  const commitCompleteText = () => {
    if (hasCompleteAddress(text)) {
      onChange(commitText(value));
    }
  };

  const removeRecipient = (removedRecipient: MailAddress | undefined) =>
    onChange({
      text,
      recipients: recipients.filter(
        recipient => recipient !== removedRecipient,
      ),
    });

  const handleKey = (key: string) => {
    if (key === 'Backspace' && text === '') {
      removeRecipient(recipients.at(-1));
    }
  };

  return (
    <>
      <FieldRow label={label} error={error} trailing={trailing}>
        {recipients.map(recipient => (
          <RecipientChip
            key={recipient.address}
            recipient={recipient}
            disabled={!isEditable}
            onRemove={() => removeRecipient(recipient)}
          />
        ))}
        {isEditable && (
          <PlainInput
            aria-label={label}
            value={text}
            autoFocus={autoFocus}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            style={[styles.input, text !== '' && styles.activeInput]}
            onChangeText={changeText}
            onKeyPress={event => handleKey(event.nativeEvent.key)}
            onSubmitEditing={submitText}
            onBlur={commitCompleteText}
          />
        )}
      </FieldRow>
      {suggestions.map(contact => (
        <ListRow
          key={contact.address}
          aria-label={`Add ${formatAddress(contact)}`}
          leading={
            <Avatar name={contact.name} address={contact.address} size={36} />
          }
          title={contact.name || contact.address}
          subtitle={contact.name && contact.address}
          onPress={() => onChange(addRecipients(value, [contact]))}
        />
      ))}
      {suggestions.length > 0 && <Divider />}
    </>
  );
};

export default RecipientField;

const styles = StyleSheet.create({
  input: {flexGrow: 1, width: 24},
  // Moves to a line of its own when the chips leave too little room to type.
  activeInput: {width: 160},
});
