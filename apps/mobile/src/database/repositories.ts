import { createAlertEventRepository, type AlertEventRepository } from './alertEventRepository';
import type { Database } from './database';
import { createPreferenceRepository, type PreferenceRepository } from './preferenceRepository';

export interface Repositories {
  alertEventRepository: AlertEventRepository;
  preferenceRepository: PreferenceRepository;
}

export function createRepositories(database: Database): Repositories {
  return {
    alertEventRepository: createAlertEventRepository(database),
    preferenceRepository: createPreferenceRepository(database),
  };
}
