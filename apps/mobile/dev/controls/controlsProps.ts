import type { Services } from '../../src/services/services';
import type { SimulatedServices } from '../simulatedServices';

export interface ControlsProps {
  services: SimulatedServices & Omit<Services, keyof SimulatedServices>;
}
