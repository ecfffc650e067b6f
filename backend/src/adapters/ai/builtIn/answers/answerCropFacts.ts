import { getCrop } from '@plotling/core/catalogue/crops';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { CoachAnswer } from '@plotling/core/contracts/coach';
import { formatList } from '@plotling/core/text/formatList';
import type { UnitSystem } from '@plotling/core/units/units';
import { formatProseLength } from '../../knowledge/convertMeasurements';
import { joinParagraphs } from './answerText';

const SUN_DESCRIPTIONS = {
  full: 'full sun: 6 hours a day or more',
  partial: 'at least 3 to 6 hours of direct sun a day',
  shade: 'a bright spot, in sun or light shade',
};

type Description = Pick<CoachAnswer, 'verdict' | 'text'>;

function describeGrowing({ pluralName, sunNeed, spacingCm, guidance }: Crop, units: UnitSystem): Description {
  return {
    verdict: `Grow ${pluralName} ${formatProseLength(spacingCm, units)} apart, in ${SUN_DESCRIPTIONS[sunNeed]}.`,
    text: joinParagraphs([guidance.planting, guidance.care, guidance.ripeness]),
  };
}

function describeSpacing(crop: Crop, units: UnitSystem): Description {
  const depth =
    crop.sowingDepthCm === 0
      ? 'level with the surface'
      : `${formatProseLength(crop.sowingDepthCm, units)} deep`;
  return {
    verdict: `Space ${crop.pluralName} ${formatProseLength(crop.spacingCm, units)} apart, and sow ${depth}.`,
    text: joinParagraphs([
      `Each square of your bed holds ${crop.plantsPerCell}. Plants grow about ${formatProseLength(crop.heightCm, units)} tall.`,
      crop.guidance.planting,
    ]),
  };
}

function describeSunlight({ pluralName, sunNeed, guidance }: Crop): Description {
  return {
    verdict: `Give ${pluralName} ${SUN_DESCRIPTIONS[sunNeed]}.`,
    text: `With less light, plants stretch and crop poorly. ${guidance.care}`,
  };
}

function describeVarieties({ pluralName, varieties }: Crop): Description {
  return {
    verdict: `For ${pluralName}, try ${
      formatList(
        varieties.map(({ name }) => name),
        'or',
      ) || 'any variety sold near you'
    }.`,
    text: joinParagraphs([
      varieties.map(({ name, note }) => `${name}: ${note}.`).join('\n'),
      'Where summers are short, choose the fewest days to maturity.',
    ]),
  };
}

const DESCRIBER_BY_FACT = {
  growing: describeGrowing,
  spacing: describeSpacing,
  sunlight: describeSunlight,
  varieties: describeVarieties,
};

/** Describes the first of `cropIds` in full, and the others in one sentence each. */
export function answerCropFacts(
  fact: keyof typeof DESCRIBER_BY_FACT,
  cropIds: string[],
  units: UnitSystem,
): CoachAnswer {
  const [description, ...otherDescriptions] = cropIds.map((cropId) => ({
    cropId,
    ...DESCRIBER_BY_FACT[fact](getCrop(cropId), units),
  }));
  if (!description) throw new Error(`cropIds must not be empty for the fact "${fact}"`);
  return {
    verdict: description.verdict,
    text: joinParagraphs([description.text, ...otherDescriptions.map(({ verdict }) => verdict)]),
    sources: ['catalogue'],
    action: { type: 'addToBed', cropId: description.cropId },
  };
}
