import { create } from 'zustand';
import type { NetworkState } from '@/types/native-modules';

export const useNetworkStore = create<NetworkState>(() => ({ isOnline: true, isCellular: false }));
