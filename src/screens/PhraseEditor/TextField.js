import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { InlineNotice } from '../../components/InlineNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { countCharacters, isTextTooLong } from '../../domain/limits';
import { normalizePhraseText } from '../../domain/phraseText';
import { strings } from '../../i18n/strings';

const { text: labels, errors } = strings.phraseEditor;

const LabelRow = styled.View`
  flex-direction: row;
  align-items: flex-end;
  justify-content: space-between;
  padding-end: 4px;
`;

const Input = styled(AppTextInput)`
  min-height: 92px;
  max-height: 160px;
`;

/** There is no maxLength, because it would truncate pasted text silently. */
export function TextField({ inputRef, value, errorCode, onChangeText }) {
  const text = normalizePhraseText(value);

  return (
    <>
      <LabelRow>
        <SectionLabel>{labels.label}</SectionLabel>
        <AppText
          variant="caption"
          color={isTextTooLong(text) ? 'error' : 'onSurfaceVariant'}
        >
          {labels.formatCounter(countCharacters(text))}
        </AppText>
      </LabelRow>
      <Input
        ref={inputRef}
        testID="editor-text"
        accessibilityLabel={labels.label}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        textAlignVertical="top"
        placeholder={labels.placeholder}
        hasError={errorCode !== null}
        value={value}
        onChangeText={onChangeText}
      />
      {errorCode && <InlineNotice tone="error" text={errors[errorCode]} />}
    </>
  );
}
