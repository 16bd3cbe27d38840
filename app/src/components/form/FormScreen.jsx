import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Button } from '../controls/Button.jsx';
import { useScreenCommand } from '../controls/screenCommands.js';
import { NavigationBar } from '../layout/NavigationBar.jsx';
import { Screen } from '../layout/Screen.jsx';
import { ErrorNotice } from '../status/ErrorNotice.jsx';
import { Notice } from '../status/Notice.jsx';
import { ScrollToFieldContext, useScrollToField } from './errorScrolling.js';
import { useDiscardGuard } from './useDiscardGuard.jsx';

/** The parsed `values` that differ from the initial ones both as entered and as parsed. */
function pickChanges(form, values) {
  const { defaultValues } = form.formState;
  return pickBy(values, (value, name) =>
    [value, form.getValues(name)].every(candidate => !isEqual(candidate, defaultValues[name])),
  );
}

/**
 * A form whose submit button stays above the keyboard and that asks before edits are lost.
 * `onSubmit(values, changes)` saves and navigates away; if it rejects, the error is shown and the
 * input kept. A form of a stored record sends `changes`, since a sync may have set the other fields.
 * An error whose code is in `fieldNamesByErrorCode` is shown beside that field.
 */
export function FormScreen({
  form,
  title,
  submitLabel,
  onSubmit,
  fieldNamesByErrorCode,
  headerAction,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, submitCount, errors } = useFormState({ control: form.control });
  const { discardDialog, runUnguarded } = useDiscardGuard(isDirty);
  const [submitError, setSubmitError] = useState(null);
  const [scrollView, setScrollView] = useState(null);
  const scrollToField = useScrollToField(scrollView, submitCount);

  function showError(error) {
    const fieldName = fieldNamesByErrorCode?.[error.code];
    if (fieldName) form.setError(fieldName, { message: error.code }, { shouldFocus: true });
    else setSubmitError(error);
  }

  const submitForm = form.handleSubmit(async values => {
    setSubmitError(null);
    await runUnguarded(() => onSubmit(values, pickChanges(form, values))).catch(showError);
  });
  useScreenCommand('submit', isSubmitting ? null : submitForm);

  const hasFieldErrors = Object.keys(errors).length > 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        hasGradient={false}
        scrollViewProps={{ ref: setScrollView }}
        header={
          <NavigationBar isModal title={title}>
            {headerAction}
          </NavigationBar>
        }
        footer={
          <>
            {hasFieldErrors && <Notice tone="warning" message={t('validation.summary')} />}
            <ErrorNotice error={submitError} />
            <Button
              label={submitLabel ?? t('actions.save')}
              isLoading={isSubmitting}
              onPress={() => submitForm()}
            />
          </>
        }
      >
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </Screen>
      {discardDialog}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
