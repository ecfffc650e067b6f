import type { BedFit } from '@plotling/core/calendar/bedFit';
import type { Bed } from '@plotling/core/contracts/beds';
import { listFreeCells } from '@plotling/core/planner/cells';
import { addPlant } from '@plotling/core/planner/editLayout';
import { toBedPlan } from '@plotling/core/planner/mergeBedPlans';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { BedGrid } from '../beds/BedGrid';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describePairing } from './describePairing';

const PREVIEW_HEIGHT = 160;
const PREVIEW_PLANT_ID = 'preview';

interface BedOptionProps {
  bed: Bed;
  /** Null when the bed is full. */
  fit: BedFit | null;
  isSelected: boolean;
  onSelect: () => void;
}

interface FitNote {
  text: string;
  color: ColorName;
}

function listFitNotes({ isAlreadyInBed, hasEnoughSun, pairing }: BedFit, t: TFunction<'crops'>): FitNote[] {
  const notes: FitNote[] = [];
  if (isAlreadyInBed) notes.push({ text: t('add.alreadyInBed'), color: 'text' });
  if (!hasEnoughSun) notes.push({ text: t('add.needsMoreSun'), color: 'warning' });
  if (pairing)
    notes.push({
      text: describePairing(pairing),
      color: pairing.relation === 'companion' ? 'primary' : 'danger',
    });
  return notes;
}

/** While selected, it previews the bed with the new crop in its cell. */
export function BedOption({ bed, fit, isSelected, onSelect }: BedOptionProps): ReactElement {
  const { t } = useTranslation('crops');
  const { t: tCommon } = useTranslation();
  const styles = useStyles();
  const capacity = fit ? t('add.freeCells', { count: listFreeCells(bed).length }) : t('add.full');
  const notes = fit ? listFitNotes(fit, t) : [];
  const previewLayout = fit
    ? addPlant(toBedPlan(bed), { id: PREVIEW_PLANT_ID, cropId: fit.crop.id, ...fit.cell })
    : bed;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[bed.name, capacity, ...notes.map(({ text }) => text)].join(', ')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row gap="md">
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <Column fill>
          <Text variant="bodyStrong">{bed.name}</Text>
          <Text variant="label" color="textMuted">
            {capacity} · {tCommon(`sunClasses.${bed.sunClass}`)}
          </Text>
          {notes.map(({ text, color }) => (
            <Text key={text} variant="label" color={color}>
              {text}
            </Text>
          ))}
        </Column>
      </Row>
      {isSelected && (
        <BedGrid
          bed={previewLayout}
          maximumHeight={PREVIEW_HEIGHT}
          getPlantStatus={(plantId) => ({
            label: '',
            icon: plantId === PREVIEW_PLANT_ID ? 'add' : undefined,
          })}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.background },
}));
