import {
  findBedBatch,
  findCareBatch,
  findHarvestBatch,
  findPhotoBatch,
  findPlantBatch,
  type BatchRequest,
  type ExportRow,
} from './exportRepository';

export interface ExportFile {
  name: string;
  /** Readable columns come first, and ids last. */
  columns: string[];
  findBatch: (request: BatchRequest) => Promise<ExportRow[]>;
}

const PLANT_NAME_COLUMNS = ['crop', 'variety', 'bed'];
const ID_COLUMNS = ['id', 'plantId', 'cropId', 'bedId'];

export const EXPORT_FILES: ExportFile[] = [
  {
    name: 'beds.csv',
    columns: [
      'name',
      'season',
      'widthCells',
      'lengthCells',
      'sunClass',
      'createdAt',
      'deletedOn',
      'id',
      'seasonId',
    ],
    findBatch: findBedBatch,
  },
  {
    name: 'plants.csv',
    columns: [
      ...PLANT_NAME_COLUMNS,
      'status',
      'plantedOn',
      'endedOn',
      'lastFedOn',
      'healthScore',
      'cellX',
      'cellY',
      'id',
      'cropId',
      'bedId',
    ],
    findBatch: findPlantBatch,
  },
  {
    name: 'care.csv',
    columns: ['date', 'type', ...PLANT_NAME_COLUMNS, 'chore', 'note', 'at', ...ID_COLUMNS],
    findBatch: findCareBatch,
  },
  {
    name: 'photos.csv',
    columns: ['date', ...PLANT_NAME_COLUMNS, 'score', 'findings', 'anomaly', 'takenAt', 'key', ...ID_COLUMNS],
    findBatch: findPhotoBatch,
  },
  {
    name: 'harvests.csv',
    columns: ['date', ...PLANT_NAME_COLUMNS, 'weightG', 'count', 'note', 'at', ...ID_COLUMNS],
    findBatch: findHarvestBatch,
  },
];
