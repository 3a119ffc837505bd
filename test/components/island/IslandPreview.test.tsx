import { screen } from '@testing-library/react-native';

import { IslandPreview } from '../../../src/components/island/IslandPreview';
import { createFakeServices } from '../../fakes/services';
import { renderWithProviders } from '../../renderWithProviders';

describe('IslandPreview', () => {
  it('is busy until the island is drawn', async () => {
    renderWithProviders(<IslandPreview seed="7" width={48} height={48} />, await createFakeServices());
    expect(await screen.findByLabelText('The island of seed 7')).toBeBusy();
  });

  it('waits for nothing while the seed is invalid', async () => {
    renderWithProviders(<IslandPreview seed={null} width={48} height={48} />, await createFakeServices());
    expect(await screen.findByLabelText('No island for this seed')).not.toBeBusy();
  });

  it('stops waiting when an image fails to load', async () => {
    const services = await createFakeServices();
    const graphics = { ...services.graphics, loadImage: () => Promise.reject(new Error('Decoding failed')) };
    renderWithProviders(<IslandPreview seed="7" width={48} height={48} />, { ...services, graphics });
    expect(await screen.findByRole('img', { busy: false }, { timeout: 10_000 })).toBeOnTheScreen();
  });
});
