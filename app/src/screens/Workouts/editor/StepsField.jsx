import { MAX_REPEAT_COUNT, MIN_REPEAT_COUNT } from '@lapwing/shared/workouts/workoutSchema.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Icon } from '../../../components/content/Icon.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { getFieldErrorText } from '../../../components/form/fieldErrors.js';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { getStepTitle } from '../../../i18n/workoutText.js';
import { createStyles } from '../../../theme/createStyles.js';
import { StepMarker, ValueWithUnit } from '../StepParts.jsx';
import { useWorkoutFormat } from '../useWorkoutFormat.js';
import { ReorderableList, spliceItems } from './ReorderableList.jsx';
import { StepSheet } from './StepSheet.jsx';

const createTimedStep = (kind, value) => ({
  kind,
  name: null,
  length: { type: 'time', value },
  target: null,
});

export const INITIAL_STEPS = [createTimedStep('warmUp', 600), createTimedStep('coolDown', 600)];
const NEW_STEP = createTimedStep('work', 180);
const NEW_REPEAT = {
  kind: 'repeat',
  count: 4,
  steps: [NEW_STEP, createTimedStep('recovery', 120)],
};

function StepRow({ step, sport, handle, onChange, onRemove, style }) {
  const styles = useStyles();
  const sheet = useOverlay();
  const { formatLengthParts, formatTarget } = useWorkoutFormat(sport);
  return (
    <View style={[styles.row, style]}>
      <ListRow
        leading={<StepMarker kind={step.kind} />}
        title={getStepTitle(step)}
        caption={formatTarget(step.target)}
        trailing={<ValueWithUnit {...formatLengthParts(step.length)} />}
        hasChevron={false}
        onPress={sheet.open}
        style={styles.fill}
      />
      {handle}
      {sheet.isVisible && (
        <StepSheet
          step={step}
          sport={sport}
          onSubmit={onChange}
          onRemove={onRemove}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}

function AddStepButton({ ButtonComponent, sport, onAdd, ...buttonProps }) {
  const sheet = useOverlay();
  return (
    <>
      <ButtonComponent {...buttonProps} onPress={sheet.open} />
      {sheet.isVisible && (
        <StepSheet step={NEW_STEP} sport={sport} onSubmit={onAdd} onClose={sheet.close} />
      )}
    </>
  );
}

function CountStepper({ count, onChange }) {
  const { t } = useTranslation('workouts');
  return (
    <View style={useStyles().stepper}>
      <IconButton
        icon="minus"
        isRepeatable
        variant="plain"
        label={t('editor.fewer')}
        isDisabled={count <= MIN_REPEAT_COUNT}
        onPress={() => onChange(count - 1)}
      />
      <ValueWithUnit value={count} unit={t('editor.times')} />
      <IconButton
        icon="plus"
        isRepeatable
        variant="plain"
        label={t('editor.moreRepetitions')}
        isDisabled={count >= MAX_REPEAT_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}

function RepeatCard({ repeat, sport, handle, onChange, onRemove }) {
  const { t } = useTranslation('workouts');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const changeSteps = steps => (steps.length > 0 ? onChange({ ...repeat, steps }) : onRemove());
  return (
    <View style={styles.repeat}>
      <View style={[styles.row, styles.repeatHeader]}>
        {!isNarrow && <Icon name="repeat" color="accentText" style={styles.repeatIcon} />}
        <Text weight="bold" color="accentText" style={styles.repeatTitle}>
          {t('kinds.repeat')}
        </Text>
        <CountStepper count={repeat.count} onChange={count => onChange({ ...repeat, count })} />
        {handle}
      </View>
      <View style={styles.repeatedSteps}>
        <ReorderableList
          items={repeat.steps}
          getName={getStepTitle}
          renderItem={(step, itemProps) => (
            <StepRow {...itemProps} step={step} sport={sport} style={styles.repeatedStep} />
          )}
          onChange={changeSteps}
        />
        <AddStepButton
          ButtonComponent={TextButton}
          label={t('editor.addToRepeat')}
          sport={sport}
          onAdd={step => changeSteps([...repeat.steps, step])}
        />
      </View>
    </View>
  );
}

/** Edits the form value `steps`. */
export function StepsField({ control, sport }) {
  const { t } = useTranslation('workouts');
  const styles = useStyles();
  const {
    field: { value: blocks, onChange },
    fieldState: { error },
  } = useController({ control, name: 'steps' });

  // A cool-down stays at the end.
  function addBlock(block) {
    const lastIndex = blocks.findLastIndex(
      ({ kind }) => kind !== 'coolDown' || kind === block.kind,
    );
    onChange(spliceItems(blocks, lastIndex + 1, 0, block));
  }

  const renderBlock = (block, itemProps) =>
    block.kind === 'repeat' ? (
      <RepeatCard {...itemProps} repeat={block} sport={sport} />
    ) : (
      <Card style={styles.stepCard}>
        <StepRow {...itemProps} step={block} sport={sport} />
      </Card>
    );

  return (
    <Field
      label={t('editor.steps')}
      errorText={getFieldErrorText(error?.root ?? error)}
      style={styles.field}
    >
      <ReorderableList
        items={blocks}
        getName={getStepTitle}
        renderItem={renderBlock}
        onChange={onChange}
      />
      <ButtonRow>
        <AddStepButton
          ButtonComponent={Button}
          variant="tonal"
          icon="plus"
          isCompact
          label={t('editor.addStep')}
          sport={sport}
          onAdd={addBlock}
        />
        <Button
          variant="tonal"
          icon="repeat"
          isCompact
          label={t('editor.addRepeat')}
          onPress={() => addBlock(NEW_REPEAT)}
        />
      </ButtonRow>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: 10 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  stepCard: { paddingVertical: 2, paddingRight: spacing.xxs },
  repeat: {
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  repeatHeader: {
    flexWrap: 'wrap',
    paddingLeft: spacing.md,
    paddingBottom: spacing.xs,
    paddingTop: 2,
  },
  repeatIcon: { marginRight: spacing.sm },
  repeatTitle: { flexGrow: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  repeatedSteps: { borderRadius: radii.input, backgroundColor: colors.surface },
  repeatedStep: {
    marginLeft: spacing.md,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
