const firstPort = Number(process.env.E2E_PORT ?? 4600);

export const API_PORT = String(firstPort);
export const CONTROL_PORT = String(firstPort + 1);
export const PREVIEW_PORT = String(firstPort + 2);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${CONTROL_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
