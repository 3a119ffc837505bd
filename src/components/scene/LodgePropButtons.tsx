import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useColonyView } from '../../hooks/useColonyView';
import { useSettings } from '../../hooks/useSettings';
import type { SceneArea } from '../../types/camera';
import type { LodgePropId } from '../../types/lodge';
import { listPropTargets } from '../../utils/scene/propTargets';

const PROP_LABELS: Record<LodgePropId, string> = {
  computer: 'Computer: opens Data',
  foodJar: 'Food jar: opens Feed',
  books: 'Books: open the field guide',
  lamp: 'Lamp: opens the Lens',
  sprayBottle: 'Spray bottle: mists the farm',
  radio: 'Radio',
  loudspeaker: 'Loudspeaker',
};

interface LodgePropButtonsProps {
  area: SceneArea;
  onPressedPropChange: (propId: LodgePropId | null) => void;
  onPropPress: (propId: LodgePropId) => void;
}

/** Invisible buttons over the props that the lodge's renderer draws. */
export function LodgePropButtons({ area, onPressedPropChange, onPropPress }: LodgePropButtonsProps): ReactElement[] {
  const camera = useColonyView((view) => view.camera);
  const isLoudspeakerOn = useSettings((settings) => settings.isLoudspeakerOn);

  return (camera ? listPropTargets(camera, area) : []).map(({ propId, rect }) => (
    <Pressable
      key={propId}
      role={propId === 'loudspeaker' ? 'switch' : 'button'}
      aria-label={PROP_LABELS[propId]}
      aria-checked={propId === 'loudspeaker' ? isLoudspeakerOn : undefined}
      style={{ position: 'absolute', left: rect.x, top: rect.y, width: rect.width, height: rect.height }}
      onPressIn={() => onPressedPropChange(propId)}
      onPressOut={() => onPressedPropChange(null)}
      onPress={() => onPropPress(propId)}
    />
  ));
}
