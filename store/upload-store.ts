import { createPersistedStore } from './create-persisted-store';

export const useUploadStore = createPersistedStore('uploads', {});
