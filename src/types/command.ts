export type LightMode = 'bright' | 'soft' | 'off';
export type ManualFoodType = 'seeds' | 'sugar' | 'fly' | 'cricket';

export type Command =
  | { type: 'setLight'; mode: LightMode; color: string; brightness: number }
  | { type: 'setMisterAuto'; enabled: boolean }
  | { type: 'mistFarm' }
  | { type: 'setHeatMat'; enabled: boolean; targetC: number }
  | { type: 'setAutoFeeder'; enabled: boolean }
  | { type: 'addFood'; foodType: ManualFoodType }
  | { type: 'setPortState'; portState: 'decided_contained' | 'open' }
  | { type: 'triggerLightning'; x: number; y: number }
  | { type: 'triggerDownpour'; x: number; y: number };

/** message is text for the player. A rejected command leaves the colony unchanged. */
export type CommandResult =
  { isAccepted: true; message?: string; foodItemId?: number } | { isAccepted: false; message: string };
