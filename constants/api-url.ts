import { z } from 'zod';

export const API_URL = z
  .url('EXPO_PUBLIC_API_URL must be set to the URL of the server when the app is bundled')
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');
