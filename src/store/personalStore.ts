import { EMPTY_PERSONAL_DATA, personalDataSchema, type PersonalData } from '@/domain/personalData';
import type { StoreDefinition } from './createPersistedStore';

export const PERSONAL_STORE: StoreDefinition<PersonalData> = {
  key: 'gongmo-bell/personal',
  version: 1,
  schema: personalDataSchema,
  initialData: EMPTY_PERSONAL_DATA,
  isCache: false,
};
