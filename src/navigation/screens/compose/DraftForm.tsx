import {type ComponentRef, useRef, useState} from 'react';
import {StyleSheet, type TextInput} from 'react-native';

import Touchable from 'src/components/buttons/Touchable';
import FieldError from 'src/components/input/FieldError';
import Text from 'src/components/ui/Text';
import {
  type DraftContent,
  type DraftFieldErrors,
  type DraftFields,
  isInputEmpty,
} from 'src/helpers/drafts';
import {MIN_TARGET_SIZE, spacing} from 'src/theme';

import FieldRow from './FieldRow';
import PlainInput from './PlainInput';
import RecipientField from './RecipientField';

type DraftFormProps = {
  content: DraftContent;
  errors: DraftFieldErrors;
  isEditable: boolean;
  onChange: (changes: Partial<DraftFields>) => void;
};

const DraftForm = ({content, errors, isEditable, onChange}: DraftFormProps) => {
  const subjectRef = useRef<ComponentRef<typeof TextInput>>(null);
  const bodyRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [startsInBody] = useState(!isInputEmpty(content.to));
  const [startsWithCc] = useState(!isInputEmpty(content.cc));
  const [isCcRequested, setIsCcRequested] = useState(false);
  const showsCc = startsWithCc || isCcRequested;
  const focusSubject = () => subjectRef.current?.focus();

  const ccButton = (
    <Touchable
      aria-label="Add Cc"
      style={styles.ccButton}
      onPress={() => setIsCcRequested(true)}>
      <Text variant="subject" color="textSecondary">
        Cc
      </Text>
    </Touchable>
  );

  return (
    <>
      <RecipientField
        label="To"
        value={content.to}
        error={errors.to}
        isEditable={isEditable}
        autoFocus={!startsInBody}
        trailing={isEditable && !showsCc && ccButton}
        onChange={to => onChange({to})}
        onDone={focusSubject}
      />
      {showsCc && (
        <RecipientField
          label="Cc"
          value={content.cc}
          error={errors.cc}
          isEditable={isEditable}
          autoFocus={isCcRequested}
          onChange={cc => onChange({cc})}
          onDone={focusSubject}
        />
      )}
      <FieldRow label="Subject" error={errors.subject}>
        <PlainInput
          ref={subjectRef}
          aria-label="Subject"
          value={content.subject}
          readOnly={!isEditable}
          returnKeyType="next"
          submitBehavior="submit"
          style={styles.subject}
          onChangeText={subject => onChange({subject})}
          onSubmitEditing={() => bodyRef.current?.focus()}
        />
      </FieldRow>
      <FieldError error={errors.body} style={styles.bodyError} />
      <PlainInput
        ref={bodyRef}
        aria-label="Message"
        placeholder="Write your email"
        multiline
        scrollEnabled={false}
        value={content.body}
        readOnly={!isEditable}
        autoFocus={startsInBody && isEditable}
        style={[styles.body, !content.original && styles.fullHeight]}
        onChangeText={body => onChange({body})}
      />
    </>
  );
};

export default DraftForm;

const styles = StyleSheet.create({
  ccButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
  subject: {flex: 1},
  body: {
    minHeight: 96,
    marginVertical: spacing.lg,
    lineHeight: 24,
    verticalAlign: 'top',
  },
  bodyError: {paddingTop: spacing.sm},
  fullHeight: {flexGrow: 1},
});
