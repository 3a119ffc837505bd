import type { LodgeLayout, LodgePropId } from './lodge';
import type { SceneFrame } from './scene';

/** A frame of the colony screen: what every renderer reads, and what the lodge's renderer reads besides. */
export interface LiveFrame extends SceneFrame {
  lodgeLayout: LodgeLayout;
  pressedPropId: LodgePropId | null;
  isRadioOn: boolean;
  isLoudspeakerOn: boolean;
}
