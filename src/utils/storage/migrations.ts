const COLONY_REFERENCE = 'colony_id TEXT NOT NULL REFERENCES colony (id) ON DELETE CASCADE';

/**
 * A state table keeps each entity as JSON text in `data`, because SQLite's conversion of doubles from and to text is
 * not exact, and a colony must resume exactly. `columns` are generated from that text and take no space. The table
 * is not STRICT, so that the type of a generated value cannot make a save fail.
 */
function defineStateTable(name: string, columns: string): string {
  return `CREATE TABLE ${name} (
    ${COLONY_REFERENCE},
    scene TEXT NOT NULL,
    position INTEGER NOT NULL,
    data TEXT NOT NULL,
    ${columns},
    PRIMARY KEY (colony_id, scene, position)
  ) WITHOUT ROWID`;
}

const INITIAL_SCHEMA = [
  `CREATE TABLE colony (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    species TEXT NOT NULL,
    soil TEXT NOT NULL,
    island_seed TEXT NOT NULL,
    created_at TEXT NOT NULL,
    tick INTEGER NOT NULL,
    sim_time REAL AS (tick / 10.0),
    speed INTEGER NOT NULL,
    paused INTEGER NOT NULL,
    port_state TEXT NOT NULL,
    phase TEXT NOT NULL,
    population INTEGER NOT NULL,
    last_saved_at TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    state TEXT NOT NULL
  ) STRICT`,
  defineStateTable(
    'habitat',
    `light_mode TEXT AS (data ->> 'lightMode'),
     light_color TEXT AS (data ->> 'lightColor'),
     brightness REAL AS (data ->> 'brightness'),
     mister_auto INTEGER AS (data ->> 'misterAuto'),
     heat_mat_on INTEGER AS (data ->> 'heatMatOn'),
     heat_target_c REAL AS (data ->> 'heatTargetC'),
     moisture_pct REAL AS (data ->> 'moisturePct'),
     temperature_c REAL AS (data ->> 'temperatureC'),
     dry_days REAL AS (data ->> 'dryDays'),
     wet_days REAL AS (data ->> 'wetDays'),
     hot_days REAL AS (data ->> 'hotDays')`,
  ),
  defineStateTable(
    'ecology',
    `mould_pct REAL AS (data ->> 'mouldPct'),
     springtails REAL AS (data ->> 'springtails'),
     algae_pct REAL AS (data ->> 'algaePct'),
     moss_pct REAL AS (data ->> 'mossPct'),
     grass_pct REAL AS (data ->> 'grassPct')`,
  ),
  defineStateTable(
    'ant',
    `id INTEGER AS (data ->> 0),
     caste TEXT AS (data ->> 1),
     role TEXT AS (data ->> 2),
     birth_tick INTEGER AS (data ->> 3),
     nature TEXT AS (data ->> 4),
     size_mm REAL AS (data ->> 5),
     x_mm REAL AS (iif(size_mm IS NULL, NULL, (data ->> 6) / iif(scene = 'farm', 10.0, 1.0))),
     y_mm REAL AS (iif(size_mm IS NULL, NULL, (data ->> 7) / iif(scene = 'farm', 10.0, 1.0))),
     nest_id INTEGER AS (iif(scene = 'farm', 0, data ->> 8)),
     -- JSON writes NaN as null, and an adult with such a value could not be loaded.
     CHECK (caste IN ('egg', 'larva', 'pupa') OR instr(data, 'null') = 0)`,
  ),
  defineStateTable(
    'nest',
    `id INTEGER AS (coalesce(data ->> 'id', 0)),
     kind TEXT AS (coalesce(data ->> 'kind', 'farm')),
     biome TEXT AS (coalesce(data ->> 'biome', 'farm')),
     x REAL AS (data ->> 'x'),
     y REAL AS (data ->> 'y'),
     founded_tick INTEGER AS (coalesce(data ->> 'foundedTick', 0))`,
  ),
  defineStateTable(
    'room',
    `id INTEGER AS (data ->> 'id'),
     type TEXT AS (data ->> 'type'),
     x REAL AS (data ->> 'x'),
     floor_y REAL AS (data ->> 'floorY')`,
  ),
  defineStateTable(
    'trail',
    `id INTEGER AS (data ->> 'id'),
     from_nest_id INTEGER AS (data ->> 'fromNestId'),
     to_nest_id INTEGER AS (data ->> 'toNestId'),
     strength REAL AS (data ->> 'strength')`,
  ),
  defineStateTable(
    'food_item',
    `id INTEGER AS (data ->> 'id'),
     type TEXT AS (data ->> 'type'),
     amount_g REAL AS ((data ->> 'remainingUg') / 1e6),
     placed_tick INTEGER AS (data ->> 'placedTick'),
     carried_to_room_id INTEGER AS (data ->> 'carriedToRoomId')`,
  ),
  `CREATE TABLE stat_sample (
    ${COLONY_REFERENCE},
    scope TEXT NOT NULL, day INTEGER NOT NULL,
    population REAL NOT NULL, queens REAL NOT NULL, workers REAL NOT NULL,
    eggs REAL NOT NULL, larvae REAL NOT NULL, pupae REAL NOT NULL,
    eggs_laid REAL NOT NULL, births REAL NOT NULL, deaths REAL NOT NULL,
    deaths_age REAL NOT NULL, deaths_starvation REAL NOT NULL, deaths_predator REAL NOT NULL,
    deaths_rival REAL NOT NULL, deaths_weather REAL NOT NULL, brood_deaths REAL NOT NULL,
    nurses REAL NOT NULL, diggers REAL NOT NULL, foragers REAL NOT NULL,
    undertakers REAL NOT NULL, scouts REAL NOT NULL, resting_workers REAL NOT NULL,
    food_g REAL NOT NULL, temp_c REAL, moisture_pct REAL,
    mould_pct REAL, springtails REAL, algae_pct REAL, moss_pct REAL, grass_pct REAL,
    nest_area_cm2 REAL, nest_count REAL NOT NULL, territory_m2 REAL,
    PRIMARY KEY (colony_id, scope, day)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE field_note (
    ${COLONY_REFERENCE},
    id INTEGER NOT NULL, tick INTEGER NOT NULL, scope TEXT NOT NULL, category TEXT NOT NULL, text TEXT NOT NULL,
    is_player_action INTEGER NOT NULL, weather_event_id INTEGER, scene TEXT, x REAL, y REAL,
    PRIMARY KEY (colony_id, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE weather_event (
    ${COLONY_REFERENCE},
    id INTEGER NOT NULL, tick INTEGER NOT NULL, kind TEXT NOT NULL, source TEXT NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL, radius_m REAL NOT NULL, ants_killed REAL NOT NULL,
    PRIMARY KEY (colony_id, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE terrain (
    ${COLONY_REFERENCE} PRIMARY KEY, layer_names TEXT NOT NULL, checksum INTEGER NOT NULL, data TEXT NOT NULL,
    layers BLOB NOT NULL
  ) STRICT`,
  `CREATE TABLE thumbnail (${COLONY_REFERENCE} PRIMARY KEY, tick INTEGER NOT NULL, uri TEXT NOT NULL) STRICT`,
  `CREATE TABLE experiment_result (
    ${COLONY_REFERENCE}, id TEXT NOT NULL, created_at TEXT NOT NULL, checksum INTEGER NOT NULL, data TEXT NOT NULL,
    PRIMARY KEY (colony_id, id)
  ) STRICT`,
].join(';\n');

/** MIGRATIONS[n] upgrades user_version n to n + 1. A released entry is never edited; append another. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
