import { type ReactElement, useMemo, useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import deskImage from '../../../assets/ants/lens/desk.webp';
import { useLayout } from '../../hooks/useLayout';
import type { AntProfile } from '../../types/ant';
import type { AntPartName } from '../../types/antModel';
import type { Species } from '../../types/species';
import { formatAntRole, listAntFacts } from '../../utils/format/formatAnt';
import { computeLensLayout } from '../../utils/layout/lensLayout';
import { getAntForm } from '../../utils/rendering/ant/antForm';
import { LENS_GLASS_BOUNDS, LENS_STAGE_SIZE } from '../../utils/rendering/ant/lensGeometry';
import { createSpecimen, getPartAnchor } from '../../utils/rendering/ant/specimen';
import { Region } from '../layout/Region';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { FactRow } from './FactRow';
import { LensStage } from './LensStage';
import { PartCaption } from './PartCaption';
import { SpecimenFigure } from './SpecimenFigure';

/** The desk is dark in both looks. */
const DESK_COLOR = '#1E140C';
const LEADER_COLOR = '#D8922E';
const LEADER_WIDTH = 1.5;
const LEADER_DOT_SIZE = 8;

interface LensViewProps {
  species: Species;
  profile: AntProfile;
  onClose: () => void;
}

export function LensView({ species, profile, onClose }: LensViewProps): ReactElement {
  const { colors, spacing } = useTheme();
  const { fontScale } = useWindowDimensions();
  const layout = useLayout();
  const [partName, setPartName] = useState<AntPartName | null>(null);
  const [isInDish, setIsInDish] = useState(false);

  const { headerRect, stageRect, panelRect, isPanelBelowStage } = computeLensLayout(layout, fontScale);
  const scale = stageRect.width / LENS_STAGE_SIZE.width;
  const lensSize = LENS_GLASS_BOUNDS.width * scale;
  const form = profile.hasWings
    ? 'wingedQueen'
    : getAntForm(species.id, { ...profile, isQueen: profile.caste === 'queen' });
  const specimen = useMemo(() => createSpecimen(species.id, form, lensSize), [species.id, form, lensSize]);
  const title = `${species.commonName} ${formatAntRole(profile).toLowerCase()}`;

  function renderLeader(selectedPartName: AntPartName): ReactElement {
    const [anchorX, anchorY] = getPartAnchor(specimen, selectedPartName);
    const left = stageRect.x + LENS_GLASS_BOUNDS.x * scale + anchorX;
    const top = stageRect.y + LENS_GLASS_BOUNDS.y * scale + anchorY;
    return (
      <Leader style={{ left, top, height: panelRect.y - top }}>
        <LeaderDot />
      </Leader>
    );
  }

  return (
    <Animated.View
      entering={FadeIn}
      role="dialog"
      aria-label="Lens"
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: DESK_COLOR, overflow: 'hidden' }]}
    >
      <Image aria-hidden source={deskImage} resizeMode="cover" style={layout.window} />
      <LensStage
        rect={stageRect}
        pointsPerMm={specimen.placement.length / profile.sizeMm}
        isInDish={isInDish}
        onLift={() => setIsInDish(true)}
        leader={partName !== null && isPanelBelowStage && renderLeader(partName)}
      >
        <SpecimenFigure
          specimen={specimen}
          label={`${title}, magnified`}
          selectedPartName={partName}
          onSelectPart={setPartName}
        />
      </LensStage>
      <Region rect={headerRect}>
        <Row fill justify="space-between" style={{ paddingHorizontal: spacing.large }}>
          <IconButton icon="close" label="Close lens" onPress={onClose} />
          <AppText role="heading" variant="title" style={{ color: colors.paper }}>
            Lens
          </AppText>
          <ButtonSpacer />
        </Row>
      </Region>
      <Region rect={panelRect}>
        <ScrollView
          bounces={false}
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: isPanelBelowStage ? 'flex-start' : 'center',
            gap: spacing.medium,
            paddingHorizontal: spacing.large,
            paddingBottom: spacing.medium,
          }}
        >
          <Card padding="tiny">
            <PartCaption speciesId={species.id} partName={partName} onSelectPart={setPartName} />
          </Card>
          <Card>
            <Column gap="none">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <Row wrap gap="none" justify="space-between">
                <AppText variant="scientific" color="mutedText">
                  {species.scientificName}
                </AppText>
                <AppText variant="micro" color="mutedText" aria-live="polite">
                  {isInDish ? 'In the dish · 1 mm squares' : 'On the soil'}
                </AppText>
              </Row>
            </Column>
            <Divider />
            <FactRow facts={listAntFacts(profile)} hasAccentLabels />
          </Card>
        </ScrollView>
      </Region>
    </Animated.View>
  );
}

const ButtonSpacer = styled.View`
  width: ${({ theme }) => theme.sizes.control}px;
`;

const Leader = styled.View`
  position: absolute;
  width: ${LEADER_WIDTH}px;
  align-items: center;
  justify-content: flex-end;
  background-color: ${LEADER_COLOR};
  pointer-events: none;
`;

const LeaderDot = styled.View`
  width: ${LEADER_DOT_SIZE}px;
  height: ${LEADER_DOT_SIZE}px;
  margin-bottom: ${-LEADER_DOT_SIZE / 2}px;
  border-radius: ${LEADER_DOT_SIZE / 2}px;
  background-color: ${LEADER_COLOR};
`;
