import { clsx } from 'clsx';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import type { TextInput, TextStyle } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import type { AnalysisField } from '@/domain/analysis/analysisField';
import { formatFieldDescription, formatFieldTitle } from '@/helpers/analyses/fieldText';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormActions } from '@/providers/analysisFormContext';
import { isBeingEntered, selectFieldIssue, selectFieldText } from '@/stores/analysisFormSelectors';
import { MAX_CHART_FONT_SCALE } from '@/tokens/typography';

import { useRevealView } from './FormScrollView';

const MAX_TEXT_LENGTH = 32;
const TEXT_STYLE: TextStyle = { fontSize: 16, textAlign: 'center' };

/** Takes the in-app keypad, a hardware keyboard, a caliper or a paste, but no soft keyboard. */
export const LengthInput = memo(function LengthInput({
  field,
}: {
  field: AnalysisField;
}): ReactNode {
  const localizer = useLocalizer();
  const actions = useAnalysisFormActions();
  const revealView = useRevealView();
  const inputRef = useRef<TextInput>(null);
  const isFocusRequestedRef = useRef(false);
  const { text, issue, isActive, isEntering, isRequired } = useAnalysisForm((state) => ({
    text: selectFieldText(state, field, localizer),
    issue: selectFieldIssue(state, field),
    isActive: state.activeField === field,
    isEntering: isBeingEntered(state, field.id),
    isRequired: state.requiredFields.includes(field),
  }));
  const focusRequestCount = useAnalysisForm((state) =>
    state.activeField === field ? state.focusRequestCount : null,
  );
  const isWarning = issue === 'contralateralMismatch';
  const isInvalid = issue !== null && !isWarning;

  useEffect(() => {
    const input = inputRef.current;
    if (!isActive || !input) return;
    isFocusRequestedRef.current = !input.isFocused();
    input.focus();
    revealView(input);
  }, [isActive, focusRequestCount, revealView]);

  function handleFocus(): void {
    // The event for a requested focus can arrive after the keypad has moved on to a later field.
    if (!isFocusRequestedRef.current) actions.selectField(field);
    isFocusRequestedRef.current = false;
  }

  return (
    <AppTextInput
      ref={inputRef}
      aria-label={formatFieldTitle(localizer, field)}
      accessibilityHint={joinDetails([
        formatFieldDescription(localizer, field),
        localizer.t(isRequired ? 'analyses:form.required' : 'analyses:form.optional'),
      ])}
      value={text}
      // A new reading replaces the old one. On iOS, selectTextOnFocus applies only to focus().
      selection={isActive && !isEntering ? { start: 0, end: text.length } : undefined}
      showSoftInputOnFocus={false}
      keyboardType="decimal-pad"
      autoCorrect={false}
      blurOnSubmit={false}
      maxLength={MAX_TEXT_LENGTH}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      isInvalid={isInvalid}
      onFocus={handleFocus}
      onPress={() => actions.selectField(field)}
      onChangeText={(typedText) => actions.typeText(field, typedText)}
      onSubmitEditing={() => actions.submitText(field)}
      onBlur={() => actions.blurField(field)}
      className={clsx(
        'h-touch w-full px-0 py-0 font-semibold',
        isRequired && text === '' && !isActive ? 'border-dashed' : 'border-solid',
        isWarning && 'border-warning bg-warningSoft',
        isActive && 'border-2 border-primary bg-primarySoft',
        isInvalid && 'border-danger bg-dangerSoft text-danger',
      )}
      style={TEXT_STYLE}
    />
  );
});
