import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any tag is active. */
export interface KeepAwakeService {
  activate: (tag: string) => Promise<void>;
  deactivate: (tag: string) => Promise<void>;
}

export const keepAwake: KeepAwakeService = {
  activate: activateKeepAwakeAsync,
  deactivate: deactivateKeepAwake,
};
