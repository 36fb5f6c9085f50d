import { CATALOGUE_SCENES } from './catalogueScenes';
import { RECORD_SCENES } from './recordScenes';
import { SYSTEM_SCENES } from './systemScenes';

export const SCENES = [...CATALOGUE_SCENES, ...RECORD_SCENES, ...SYSTEM_SCENES];
