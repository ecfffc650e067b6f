import type pg from 'pg';

export interface GardenOptions {
  bedCount?: number;
  plantsPerBed?: number;
  logsPerBed?: number;
  today?: string;
}

const BED_WIDTH_CELLS = 10;

const INSERT_BEDS = `
  insert into beds (id, user_id, season_id, name, width_cells, length_cells, sun_class, version, created_at)
  select gen_random_uuid(), $1, (select id from seasons where user_id = $1 and status = 'active'),
         'Bed ' || number, ${BED_WIDTH_CELLS}, $3, 'full', 1, '2027-01-01'::timestamptz + number * interval '1 second'
  from generate_series(1, $2) number`;

const INSERT_PLANTS = `
  insert into plants (id, user_id, bed_id, crop_id, cell_x, cell_y, status, planted_on)
  select gen_random_uuid(), $1, beds.id, (array['tomato', 'basil', 'carrot', 'lettuce', 'onion', 'pepper', 'radish'])[1 + index % 7],
         index % ${BED_WIDTH_CELLS}, index / ${BED_WIDTH_CELLS}, 'growing', $3::date - 30
  from beds, generate_series(0, $2 - 1) index where beds.user_id = $1`;

const INSERT_TASKS = `
  insert into care_tasks (id, user_id, bed_id, type, interval_days, created_on)
  select gen_random_uuid(), $1, beds.id, type, interval_days, $2
  from beds, (values ('water', 2), ('feed', 14), ('pestCheck', 7)) routine (type, interval_days)
  where beds.user_id = $1`;

/** Each bed gets one log every 6 hours. Every second log names a plant. */
const INSERT_CARE_LOGS = `
  insert into care_logs (id, user_id, bed_id, plant_id, type, at, local_date, note)
  select gen_random_uuid(), $1, bed_id, case when index % 2 = 0 then plant_ids[1 + index / 2 % cardinality(plant_ids)] end,
         (array['water', 'feed', 'pestCheck'])[1 + index % 3], logged_at at time zone 'UTC', logged_at::date, ''
  from (select bed_id, array_agg(id) plant_ids from plants where user_id = $1 group by bed_id) bed_plants,
       generate_series(1, $2) index,
       lateral (select $3::date - index * interval '6 hours' logged_at) log_time`;

/**
 * Gives a user without beds 20 beds, 1,000 plants and 50,000 care logs by default.
 * The logs bypass the API, so they earn no XP and complete no task.
 */
export async function insertLargeGarden(
  pool: pg.Pool,
  userId: string,
  { bedCount = 20, plantsPerBed = 50, logsPerBed = 2500, today = '2027-05-11' }: GardenOptions = {},
): Promise<void> {
  await pool.query(INSERT_BEDS, [userId, bedCount, Math.ceil(plantsPerBed / BED_WIDTH_CELLS)]);
  await pool.query(INSERT_PLANTS, [userId, plantsPerBed, today]);
  await pool.query(INSERT_TASKS, [userId, today]);
  await pool.query(INSERT_CARE_LOGS, [userId, logsPerBed, today]);
  await pool.query('analyze beds, plants, care_tasks, care_logs');
}
