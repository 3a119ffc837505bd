import { type ReactElement, useState } from 'react';
import { Image } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useSettings } from '../../hooks/useSettings';
import type { AdultCaste } from '../../types/ant';
import type { SpeciesId } from '../../types/species';
import { DEFAULT_POINTS_PER_MM, getTrueSizePortraitSide } from '../../utils/fieldGuide/trueSize';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { QUEEN_IMAGES, WORKER_IMAGES } from '../ant/antImages';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { CalibrationDialog } from './CalibrationDialog';
import { Ruler } from './Ruler';

const MAX_RULER_LENGTH_CM = 5;
/** The screen's and the page's margins, and the overhang of the ruler's last label. */
const RULER_MARGINS = 96;
const HEAD_RIGHT_STYLE = { transform: [{ rotate: '90deg' }] };

/** The largest worker and the queen at their real length, above a ruler. */
export function TrueSizeFigure({ speciesId }: { speciesId: SpeciesId }): ReactElement {
  const { contentRect } = useLayout();
  const calibratedPointsPerMm = useSettings((settings) => settings.pointsPerMm);
  const [isCalibrating, setIsCalibrating] = useState(false);
  const pointsPerMm = calibratedPointsPerMm ?? DEFAULT_POINTS_PER_MM;
  const { workerLengthMm, queenLengthMm } = getSpecies(speciesId);
  const rulerLengthCm = Math.min(
    MAX_RULER_LENGTH_CM,
    Math.floor((contentRect.width - RULER_MARGINS) / (10 * pointsPerMm)),
  );

  function renderAnt(caste: AdultCaste, source: number, lengthMm: number): ReactElement {
    const side = getTrueSizePortraitSide(speciesId, caste, lengthMm, pointsPerMm);
    return (
      <Column gap="none" align="center">
        <Image
          testID={`true-size-${caste}`}
          source={source}
          style={[{ width: side, height: side }, HEAD_RIGHT_STYLE]}
        />
        <AppText variant="micro" color="mutedText">{`${lengthMm} mm ${caste}`}</AppText>
      </Column>
    );
  }

  return (
    <Column gap="small" align="center" style={{ paddingBottom: 8 }}>
      <Row gap="none" justify="space-between" wrap style={{ alignSelf: 'stretch' }}>
        <AppText role="heading" variant="overline" color="mutedText">
          {calibratedPointsPerMm === null ? 'True size, roughly' : 'True size'}
        </AppText>
        <Button
          label="Calibrate"
          icon="credit-card-outline"
          variant="plain"
          isCompact
          onPress={() => setIsCalibrating(true)}
          style={{ paddingRight: 0 }}
        />
      </Row>
      <Row wrap gap="large" align="flex-end" justify="center">
        {renderAnt('worker', WORKER_IMAGES[speciesId], workerLengthMm.max)}
        {renderAnt('queen', QUEEN_IMAGES[speciesId], queenLengthMm)}
      </Row>
      <Ruler lengthCm={rulerLengthCm} pointsPerMm={pointsPerMm} />
      {isCalibrating && <CalibrationDialog initialPointsPerMm={pointsPerMm} onClose={() => setIsCalibrating(false)} />}
    </Column>
  );
}
