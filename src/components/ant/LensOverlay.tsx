import { type ReactElement, useEffect } from 'react';

import { useAntProfile } from '../../hooks/useAntProfile';
import { useSuspendSimulation } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import { updateColonyView } from '../../utils/runner/colonyViewStore';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { LensView } from './LensView';

function closeLens(): void {
  updateColonyView({ lensAntId: null });
}

/** Covers its parent, and pauses the simulation, while an ant is in the Lens. */
export function LensOverlay(): ReactElement | null {
  const speciesId = useColonyValue((colony) => colony.speciesId);
  const antId = useColonyView((view) => view.lensAntId);
  const profile = useAntProfile(antId);
  useSuspendSimulation(profile !== null);

  // An ant can die between the last update of her card and the tap on its Lens button.
  const isAntMissing = antId !== null && profile === null;
  useEffect(() => {
    if (isAntMissing) closeLens();
  }, [isAntMissing]);

  if (profile === null) return null;
  return <LensView key={profile.id} species={getSpecies(speciesId)} profile={profile} onClose={closeLens} />;
}
