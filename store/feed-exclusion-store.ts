import { create } from 'zustand';

/** True for the id of each profile blocked and each episode reported since launch. Loaded feeds omit them. */
export const useFeedExclusionStore = create<Record<string, boolean>>(() => ({}));
