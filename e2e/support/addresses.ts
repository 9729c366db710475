import { loadTestEnvironment } from '../../dev/scripts/environment';

const { API_PORT, PREVIEW_PORT } = loadTestEnvironment();

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
