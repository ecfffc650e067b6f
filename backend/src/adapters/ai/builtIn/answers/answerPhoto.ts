import type { CoachAnswer } from '@plotling/core/contracts/coach';
import { LIKELY_CONFIDENCE } from '@plotling/core/photos/findings';
import type { GardenContext } from '../../coachRequest';
import { identifyPhoto } from '../identifyPhoto';
import { getGardenCropIds } from './gardenPlants';

const RETAKE_VERDICTS = {
  dark: 'That photo is too dark for me.',
  blurred: 'That photo is too blurred for me.',
  unrelated: "I can't see a leaf or a creature in that photo.",
};

export async function answerPhoto(
  photo: Buffer,
  cropIds: string[],
  context: GardenContext,
): Promise<CoachAnswer> {
  const { climate, today } = context;
  const result = await identifyPhoto({
    photo,
    cropIds: cropIds.length > 0 ? cropIds : getGardenCropIds(context),
    climate,
    today,
  });
  if (!result.isUsable) {
    return {
      verdict: RETAKE_VERDICTS[result.retakeReason],
      text: 'Try again in daylight. Hold the phone still, with one leaf or creature filling the frame.',
      sources: [],
      isUnsure: true,
    };
  }
  const [bestCandidate] = result.candidates;
  if (!bestCandidate) {
    return {
      verdict: 'That leaf looks healthy to me.',
      text: 'I can miss early trouble. If something worries you, tell me what you see, or send a closer photo of the worst leaf.',
      sources: ['photo'],
    };
  }
  return {
    verdict: `${bestCandidate.confidence >= LIKELY_CONFIDENCE ? 'Most likely' : 'My best guess'}: ${bestCandidate.name}.`,
    text: bestCandidate.isHelpful
      ? 'That one helps your garden, so let it be. Compare the signs below to be sure.'
      : 'A photo can mislead, so compare the signs below before you act.',
    sources: ['photo', 'plants'],
    candidates: result.candidates.map(({ id, ...candidate }) => candidate),
  };
}
