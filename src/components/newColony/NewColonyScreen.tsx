import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import type { SoilId } from '../../types/colony';
import type { ScreenProps } from '../../types/navigation';
import type { SpeciesId } from '../../types/species';
import { openColony } from '../../utils/runner/openColony';
import { createColony } from '../../utils/simulation/colony/createColony';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { createRandomSeed, validateName, validateSeed } from '../../utils/validation/colonyForm';
import { Columns } from '../layout/Columns';
import { Confirmation } from '../layout/Confirmation';
import { Dialog } from '../layout/Dialog';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ColonyPreview } from './ColonyPreview';
import { NameField } from './NameField';
import { SeedField } from './SeedField';
import { SoilPicker } from './SoilPicker';
import { SpeciesPicker } from './SpeciesPicker';
import { SpeciesSummary } from './SpeciesSummary';

export function NewColonyScreen({ navigation }: ScreenProps<'NewColony'>): ReactElement {
  const services = useServices();
  const isTablet = useLayout().kind === 'tablet';
  const { isRunning, runExclusively } = useExclusiveAction();
  const nameInput = useRef<TextInput>(null);
  const seedInput = useRef<TextInput>(null);
  const [nameText, setNameText] = useState('');
  const [speciesId, setSpeciesId] = useState<SpeciesId>('black_garden');
  const [soilId, setSoilId] = useState<SoilId>('loam');
  const [seedText, setSeedText] = useState(createRandomSeed);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const name = validateName(nameText);
  const seed = validateSeed(seedText);
  const hasTypedName = nameText.trim() !== '';

  usePreventRemove(hasTypedName, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else if (!isRunning) setBlockedAction(action);
  });

  function releaseQueen(): void {
    setHasSubmitted(true);
    if (name.value === undefined) return nameInput.current?.focus();
    if (seed.value === undefined) return seedInput.current?.focus();
    const options = { name: name.value, seed: seed.value, speciesId, soilId };
    Keyboard.dismiss();
    runExclusively(async () => {
      if (!navigation.isFocused()) return;
      const createdAt = new Date(services.clock.getEpochMs()).toISOString();
      const colony = createColony({ ...options, id: services.createUuid(), createdAt });
      try {
        await services.saveStore.saveColony(colony);
      } catch (error) {
        return setSaveErrorMessage(`The colony couldn't be saved. ${describeSaveError(error)}`);
      }
      openColony(colony, services);
      navigation.replace('Colony', { isNew: true });
    });
  }

  const preview = <ColonyPreview speciesId={speciesId} seed={seed.value ?? null} />;
  return (
    <Screen
      title="New colony"
      onBack={navigation.goBack}
      aside={preview}
      footer={saveErrorMessage !== null && <Notice tone="danger" message={saveErrorMessage} />}
      primaryAction={<Button label="Release the queen" isBusy={isRunning} onPress={releaseQueen} />}
    >
      {isTablet && preview}
      <Columns
        first={
          <>
            <NameField
              ref={nameInput}
              value={nameText}
              errorMessage={hasSubmitted || hasTypedName ? name.errorMessage : undefined}
              onChangeText={setNameText}
            />
            <Section title="Species">
              <SpeciesPicker speciesId={speciesId} onChange={setSpeciesId} />
            </Section>
          </>
        }
        second={
          <>
            <SpeciesSummary speciesId={speciesId} />
            <Section title="Soil · changes only the look">
              <SoilPicker soilId={soilId} onChange={setSoilId} />
            </Section>
            <SeedField ref={seedInput} text={seedText} result={seed} onChangeText={setSeedText} />
          </>
        }
      />
      {blockedAction && (
        <Dialog title="Discard this colony?" onClose={() => setBlockedAction(null)}>
          <Confirmation
            message="The queen hasn't been released yet, so your choices won't be kept."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={() => navigation.dispatch(blockedAction)}
            onCancel={() => setBlockedAction(null)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
