import type { Graphics } from '../types/graphics';
import { useServices } from './useServices';

export function useGraphics(): Graphics {
  return useServices().graphics;
}
