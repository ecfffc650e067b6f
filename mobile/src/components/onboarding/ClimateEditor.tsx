import { HEMISPHERES } from '@plotling/core/climate/climate';
import { estimateDraftClimate, type ClimateDraft } from '@plotling/core/climate/climateDraft';
import type { UnitSystem } from '@plotling/core/units/units';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui/SegmentedControl';
import { EstimateNotice } from './EstimateNotice';
import { FrostDatesSheet } from './FrostDatesSheet';
import { GrowingSeasonCard } from './GrowingSeasonCard';
import { SuitableCropsCard } from './SuitableCropsCard';
import { ZoneCard } from './ZoneCard';
import { ZoneSheet } from './ZoneSheet';

interface ClimateEditorProps {
  draft: ClimateDraft;
  units: UnitSystem;
  onChange: (draft: ClimateDraft) => void;
}

export function ClimateEditor({ draft, units, onChange }: ClimateEditorProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const [openSheet, setOpenSheet] = useState<'zone' | 'frost' | null>(null);
  const { estimate, customFrostDates } = draft;
  const climate = estimateDraftClimate(draft);
  const estimatedDates = { lastFrostDate: climate.lastFrostDate, firstFrostDate: climate.firstFrostDate };
  const closeSheet = (): void => setOpenSheet(null);

  function selectZone(zone: string): void {
    onChange({ ...draft, zone });
    closeSheet();
  }

  return (
    <>
      <ZoneCard
        title={estimate ? estimate.placeName || t('location.unnamed') : t('zone.choose')}
        zone={draft.zone}
        units={units}
        onChange={selectZone}
        onOpenPicker={() => setOpenSheet('zone')}
      />
      {!estimate && (
        <SegmentedControl
          accessibilityLabel={t('hemisphere.label')}
          options={HEMISPHERES.map((value) => ({ value, label: t(`hemisphere.${value}`) }))}
          value={draft.hemisphere}
          onChange={(hemisphere) => onChange({ ...draft, hemisphere })}
        />
      )}
      <EstimateNotice estimate={estimate} />
      <GrowingSeasonCard
        frostDates={customFrostDates ?? estimatedDates}
        normals={climate.monthlyNormals}
        units={units}
        onEditFrostDates={() => setOpenSheet('frost')}
      />
      <SuitableCropsCard climate={{ ...climate, ...customFrostDates }} />
      <ZoneSheet
        isOpen={openSheet === 'zone'}
        selectedZone={draft.zone}
        estimatedZone={estimate?.zone}
        onSelect={selectZone}
        onClose={closeSheet}
      />
      <FrostDatesSheet
        isOpen={openSheet === 'frost'}
        estimatedDates={estimatedDates}
        customDates={customFrostDates}
        hemisphere={draft.hemisphere}
        onChange={(dates) => onChange({ ...draft, customFrostDates: dates })}
        onClose={closeSheet}
      />
    </>
  );
}
