import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { getCrop } from '@plotling/core/catalogue/crops';
import { getFindingGuide } from '@plotling/core/photos/findings';
import { ZipArchive } from 'archiver';
import { stringify, type Options } from 'csv-stringify';
import type { Dependencies } from '../../dependencies';
import { assertFeature } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { EXPORT_FILES, type ExportFile } from './exportFiles';
import { EXPORT_BATCH_SIZE, type BatchRequest, type ExportRow } from './exportRepository';

const CSV_OPTIONS: Options = {
  header: true,
  // Without a byte order mark, Excel does not read the file as UTF-8.
  bom: true,
  escape_formulas: true,
  quoted_match: /[\r\n;\t]/,
  cast: { boolean: String },
};

function toCsvRecord({ cells }: ExportRow): Record<string, unknown> {
  return {
    ...cells,
    crop: cells.cropId && getCrop(cells.cropId).name,
    findings: cells.findings
      ?.map(({ code, confidence }) => `${getFindingGuide(code).name} (${Math.round(confidence * 100)}%)`)
      .join(', '),
  };
}

/** Holds one batch in memory, and no database connection while the client is slow. */
async function* readRecords(
  file: ExportFile,
  request: BatchRequest,
): AsyncGenerator<Record<string, unknown>> {
  let rows: ExportRow[] = [];
  do {
    rows = await file.findBatch({ ...request, after: rows.at(-1)?.cursor });
    yield* rows.map(toCsvRecord);
  } while (rows.length === EXPORT_BATCH_SIZE);
}

async function writeFiles(archive: ZipArchive, request: BatchRequest): Promise<void> {
  for (const file of EXPORT_FILES) {
    const csvStream = stringify({ ...CSV_OPTIONS, columns: file.columns });
    archive.append(csvStream, { name: file.name });
    await pipeline(readRecords(file, request), csvStream);
  }
  await archive.finalize();
}

/** Returns a zip stream. A failure destroys the stream, so a partial export never looks complete. */
export function streamExport(user: UserRow, { database }: Dependencies): Readable {
  assertFeature(user, 'export');
  const archive = new ZipArchive();
  writeFiles(archive, { database, userId: user.id }).catch((error: Error) => archive.destroy(error));
  return archive;
}
