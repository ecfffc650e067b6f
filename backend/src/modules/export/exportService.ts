import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { getCrop } from '@plotling/core/catalogue/crops';
import { getFindingGuide } from '@plotling/core/photos/findings';
import { ZipArchive } from 'archiver';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Dependencies } from '../../dependencies';
import { assertFeature } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { EXPORT_FILES, type ExportFile } from './exportFiles';
import { EXPORT_BATCH_SIZE, type BatchRequest, type ExportRow } from './exportRepository';

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  // Some locales split cells at a semicolon or a tab.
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

/** Yields one chunk per batch, and holds no database connection while the client is slow. */
async function* generateCsv(
  { columns, findBatch }: ExportFile,
  request: BatchRequest,
): AsyncGenerator<string> {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([columns], { bom: true });
  let rows: ExportRow[] = [];
  do {
    rows = await findBatch({ ...request, after: rows.at(-1)?.cursor });
    yield stringify(rows.map(toCsvRecord), { ...CSV_OPTIONS, columns });
  } while (rows.length === EXPORT_BATCH_SIZE);
}

async function writeFiles(archive: ZipArchive, request: BatchRequest): Promise<void> {
  for (const file of EXPORT_FILES) {
    const csvStream = Readable.from(generateCsv(file, request), { objectMode: false });
    archive.append(csvStream, { name: file.name });
    await finished(csvStream);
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
