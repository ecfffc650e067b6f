import { assessSpot, type SpotResult } from '@plotling/core/journey/assessSpot';
import { useSnapshot } from '../../../api/snapshot';
import { useAssessSpotMutation } from '../../../api/spots';
import { useDraft } from '../../../hooks/useDraft';
import type { PhotoIdByTime } from './SpotPhotos';

const DEFAULT_SUN_HOURS = 6;

interface SpotFormValues {
  observedSunHours: number;
  photoIdByTime: PhotoIdByTime;
}

export interface SpotForm {
  values: SpotFormValues;
  /** Null until the current `values` have been assessed. */
  result: SpotResult | null;
  error: Error | null;
  isAssessing: boolean;
  changeValues: (changes: Partial<SpotFormValues>) => void;
  requestAssessment: () => void;
  assessHoursOnly: () => void;
}

export function useSpotForm(): SpotForm {
  const savedSpot = useSnapshot(({ journey }) => journey.spot);
  const mutation = useAssessSpotMutation();
  const [draft, setDraft] = useDraft<SpotFormValues>('journey:spot');
  const [assessment, setAssessment] = useDraft<{ valuesKey: string; result: SpotResult }>(
    'journey:spotResult',
  );

  const values = draft ?? {
    observedSunHours: Math.floor(savedSpot?.observedSunHours ?? DEFAULT_SUN_HOURS),
    photoIdByTime: {},
  };
  const { observedSunHours } = values;
  const valuesKey = JSON.stringify(values);

  function storeResult(result: SpotResult): void {
    setAssessment({ valuesKey, result });
  }

  return {
    values,
    result: assessment?.valuesKey === valuesKey ? assessment.result : null,
    error: mutation.error,
    isAssessing: mutation.isPending,
    changeValues(changes) {
      mutation.reset();
      setDraft({ ...values, ...changes });
    },
    requestAssessment: () =>
      mutation.mutate(
        { observedSunHours, photoIds: Object.values(values.photoIdByTime) },
        { onSuccess: storeResult },
      ),
    assessHoursOnly: () => storeResult(assessSpot(observedSunHours, [])),
  };
}
