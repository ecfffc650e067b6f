import type { UnitSystem } from '@plotling/core/units/units';
import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../api/snapshot';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Write } from '../../store/writes';
import { formatYield, getCareLogTitle, joinDetails } from '../care/recordText';
import { PagedListCard } from '../garden/PagedListCard';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { RejectedEntryRow, type RejectedEntryRowProps } from './RejectedEntryRow';

const INITIAL_ROW_COUNT = 10;

/** Includes what the user typed, so that they can enter it again. */
function describeWrite(write: Write, units: UnitSystem): string {
  const title = translate(`writes.${write.type}`, { ns: 'sync' });
  if (write.type === 'createCareLog')
    return joinDetails(title, getCareLogTitle(write.careLog), write.careLog.note);
  if (write.type === 'createHarvest')
    return joinDetails(title, formatYield(write.harvest, units), write.harvest.note);
  return title;
}

/** A banner that opens the list of the entries that the server refused. */
export function RejectedEntries(): ReactElement {
  const { t } = useTranslation('sync');
  const { writeQueue, photoQueue } = useAccount();
  const units = useUnits();
  const rejectedWrites = useAppSelector(({ account }) => account.writeQueue.rejected);
  const rejectedPhotos = useAppSelector(({ account }) => account.photoQueue.rejected);
  const [isOpen, setIsOpen] = useState(false);
  const rows: RejectedEntryRowProps[] = [
    ...rejectedWrites.map((entry) => ({
      entry,
      queue: writeQueue,
      title: describeWrite(entry.payload, units),
    })),
    ...rejectedPhotos.map((entry) => ({ entry, queue: photoQueue, title: t('photo') })),
  ];
  if (isOpen && rows.length === 0) setIsOpen(false);

  return (
    <>
      {rows.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('rejected', { count: rows.length })}
          action={{ label: t('review'), onPress: () => setIsOpen(true) }}
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('rejectedTitle')}>
        <PagedListCard
          items={rows}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={(row) => <RejectedEntryRow key={row.entry.id} {...row} />}
        />
      </Sheet>
    </>
  );
}
