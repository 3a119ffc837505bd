import type { Colony } from '../../../types/colony';
import type { Command, CommandResult, LightMode, ManualFoodType } from '../../../types/command';
import type { Habitat } from '../../../types/farm';
import type { FieldNote } from '../../../types/records';
import type { NumberRange } from '../../../types/simulation';
import { formatCount } from '../../format/formatCount';
import { roundTo } from '../../math';
import { PORT_X, PORT_Y } from '../farm/farmGeometry';
import { countUneatenFood, MANUAL_FOOD_TYPES, MAX_UNEATEN_FOOD_COUNT, placeFood, updateDish } from '../farm/foodItems';
import { BRIGHTNESS_RANGE, HEAT_TARGET_RANGE_C, LIGHT_MODES, mistSoil } from '../farm/habitat';
import { getSurfaceY } from '../farm/nest/surface';
import { getFarmPopulation } from '../farm/population';
import { applyWeatherCommand } from '../island/weatherCommands';
import { addFieldNote } from '../records/colonyRecords';
import { FOOD_NAMES, formatMass } from '../records/noteText';
import { openPort } from './port';

type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

const ACCEPTED: CommandResult = { isAccepted: true };
const LIGHT_MODE_NAMES: Record<LightMode, string> = { bright: 'Bright', soft: 'Soft', off: 'Off' };
const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

function rejectCommand(message: string): CommandResult {
  return { isAccepted: false, message };
}

function noteAction(
  colony: Colony,
  category: FieldNote['category'],
  text: string,
  location: FieldNote['location'] = null,
): void {
  addFieldNote(colony, { category, text, location, isPlayerAction: true });
}

function isInRange(value: number, range: NumberRange): boolean {
  return typeof value === 'number' && value >= range.min && value <= range.max;
}

function describeSwitch(name: string, isOn: boolean): string {
  return isOn ? `${name} changed from off to on.` : `${name} changed from on to off.`;
}

function setLight(colony: Colony, command: CommandOf<'setLight'>): CommandResult {
  if (!LIGHT_MODES.includes(command.mode)) return rejectCommand('Choose Bright, Soft or Off.');
  if (!HEX_COLOR_PATTERN.test(command.color)) return rejectCommand('That is not a colour the lamp can show.');
  if (!isInRange(command.brightness, BRIGHTNESS_RANGE)) return rejectCommand('Brightness runs from 0.5 to 2.0.');
  const { habitat } = colony.farm;
  const color = command.color.toUpperCase();
  const brightness = roundTo(command.brightness, 10);
  const changes = [
    command.mode !== habitat.lightMode &&
      `Light changed from ${LIGHT_MODE_NAMES[habitat.lightMode]} to ${LIGHT_MODE_NAMES[command.mode]}.`,
    color !== habitat.lightColor && `Light colour changed from ${habitat.lightColor} to ${color}.`,
    brightness !== habitat.brightness &&
      `Brightness changed from ${habitat.brightness.toFixed(1)} to ${brightness.toFixed(1)}.`,
  ].filter(Boolean);
  habitat.lightMode = command.mode;
  habitat.lightColor = color;
  habitat.brightness = brightness;
  if (changes.length > 0) noteAction(colony, 'habitat', changes.join(' '));
  return ACCEPTED;
}

function setMisterAuto(colony: Colony, isEnabled: boolean): CommandResult {
  const { habitat } = colony.farm;
  if (habitat.misterAuto !== isEnabled) noteAction(colony, 'habitat', describeSwitch('Auto mister', isEnabled));
  habitat.misterAuto = isEnabled;
  return ACCEPTED;
}

function mistFarm(colony: Colony): CommandResult {
  const previousPct = Math.round(colony.farm.habitat.moisturePct);
  mistSoil(colony.farm);
  noteAction(
    colony,
    'habitat',
    `Misted the farm. Moisture went from ${previousPct}% to ${Math.round(colony.farm.habitat.moisturePct)}%.`,
  );
  return ACCEPTED;
}

function describeHeatMat(habitat: Habitat): string {
  return habitat.heatMatOn ? `${habitat.heatTargetC} °C` : `off (set to ${habitat.heatTargetC} °C)`;
}

function setHeatMat(colony: Colony, { enabled, targetC }: CommandOf<'setHeatMat'>): CommandResult {
  if (!isInRange(targetC, HEAT_TARGET_RANGE_C)) return rejectCommand('The heat mat runs from 15 to 35 °C.');
  const { habitat } = colony.farm;
  const previous = describeHeatMat(habitat);
  habitat.heatMatOn = enabled;
  habitat.heatTargetC = roundTo(targetC, 10);
  const current = describeHeatMat(habitat);
  if (current !== previous) noteAction(colony, 'habitat', `Heat mat changed from ${previous} to ${current}.`);
  return ACCEPTED;
}

function setAutoFeeder(colony: Colony, isEnabled: boolean): CommandResult {
  const { farm } = colony;
  if (farm.nutrition.isAutoFeederOn === isEnabled) return ACCEPTED;
  farm.nutrition.isAutoFeederOn = isEnabled;
  updateDish(farm);
  noteAction(colony, 'food', describeSwitch('Auto-feeder', isEnabled));
  return ACCEPTED;
}

function addFood(colony: Colony, foodType: ManualFoodType): CommandResult {
  const { farm } = colony;
  if (!MANUAL_FOOD_TYPES.includes(foodType)) return rejectCommand('Choose seeds, sugar, a fly or a cricket.');
  if (countUneatenFood(farm) >= MAX_UNEATEN_FOOD_COUNT) {
    return rejectCommand(
      `The farm holds ${MAX_UNEATEN_FOOD_COUNT} uneaten portions at most. Let the ants carry some home first.`,
    );
  }
  const item = placeFood(farm, foodType);
  const name = foodType === 'seeds' && farm.species.diet.seedLoad === 'oatFlake' ? 'oat flakes' : FOOD_NAMES[foodType];
  noteAction(colony, 'food', `Offered ${name} (${formatMass(item.initialUg)}).`, {
    scene: 'farm',
    x: item.x,
    y: getSurfaceY(farm.nest, item.x),
  });
  return { isAccepted: true, foodItemId: item.id };
}

function setPortState(colony: Colony, { portState }: CommandOf<'setPortState'>): CommandResult {
  if (portState !== 'open' && portState !== 'decided_contained')
    return rejectCommand('Choose Keep contained or Open port.');
  if (portState === colony.portState) return ACCEPTED;
  if (colony.portState === 'open') return rejectCommand('The port is open, and cannot be closed again.');
  if (colony.phase !== 'full') return rejectCommand('The port stays sealed until the farm is 95% full.');
  const population = formatCount(getFarmPopulation(colony.farm));
  if (portState === 'open') {
    const text = `Port changed from closed to open, with ${population} ants and brood in the farm. The queen stays inside.`;
    noteAction(colony, 'island', text, { scene: 'farm', x: PORT_X, y: PORT_Y });
    openPort(colony);
  } else {
    colony.portState = portState;
    noteAction(colony, 'population', `Kept the port closed at ${population} ants and brood. Growth slows to a tenth.`);
  }
  return ACCEPTED;
}

/** Applies a player's action at the current tick. A command that changes nothing is accepted without a note. */
export function applyCommand(colony: Colony, command: Command): CommandResult {
  if ('enabled' in command && typeof command.enabled !== 'boolean') return rejectCommand('Choose on or off.');
  switch (command.type) {
    case 'setLight':
      return setLight(colony, command);
    case 'setMisterAuto':
      return setMisterAuto(colony, command.enabled);
    case 'mistFarm':
      return mistFarm(colony);
    case 'setHeatMat':
      return setHeatMat(colony, command);
    case 'setAutoFeeder':
      return setAutoFeeder(colony, command.enabled);
    case 'addFood':
      return addFood(colony, command.foodType);
    case 'setPortState':
      return setPortState(colony, command);
    case 'triggerLightning':
    case 'triggerDownpour':
      return applyWeatherCommand(colony, command);
  }
}
